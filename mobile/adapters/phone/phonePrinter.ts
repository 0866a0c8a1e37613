import { PAGE_MARGIN_POINTS } from '@prelude/domain/print/printOptions';
import { printAsync } from 'expo-print';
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
    try {
      await printAsync({
        html,
        margins,
        width,
        height,
        orientation: width > height ? 'landscape' : 'portrait',
      });
    } catch (error) {
      // iOS rejects when the user closes the print sheet.
      const wasCancelled = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!wasCancelled) throw error;
    }
  },
};
