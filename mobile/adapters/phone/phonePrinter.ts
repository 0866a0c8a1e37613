import { PAGE_MARGIN_POINTS } from '@prelude/domain/print/printOptions';
import { printAsync, type FilePrintOptions, type PrintOptions } from 'expo-print';
import type { Printer } from '../../src/ports/deviceFeatures';

// iOS ignores the CSS @page margin and takes this option; Android does the reverse.
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const phonePrinter: Printer = {
  async print({ html, width, height }) {
    const options: PrintOptions & FilePrintOptions = {
      html,
      margins,
      width,
      height,
      orientation: width > height ? 'landscape' : 'portrait',
      // Android's WebView otherwise applies the system font size, which pushes a program onto a second page.
      textZoom: 100,
    };
    try {
      await printAsync(options);
    } catch (error) {
      // iOS rejects when the user closes the print sheet.
      const wasCancelled = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!wasCancelled) throw error;
    }
  },
};
