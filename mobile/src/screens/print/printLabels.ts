import type { PrintOptions } from '@prelude/domain/print/printOptions';

export const PAPER_LABELS: Record<PrintOptions['paper'], string> = { letter: 'Letter', a4: 'A4' };

export const LAYOUT_LABELS: Record<PrintOptions['layout'], string> = {
  standard: 'Standard',
  largePrint: 'Large print',
  twoToASheet: 'Two to a sheet',
};
