export const PAPER_POINTS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
export const PAGE_MARGIN_POINTS = 36;

export interface PrintOptions {
  paper: keyof typeof PAPER_POINTS;
  layout: 'standard' | 'largePrint' | 'twoToASheet';
  includesAnnouncements: boolean;
  includesMissionaries: boolean;
}

export const DEFAULT_PRINT_OPTIONS: PrintOptions = {
  paper: 'letter',
  layout: 'standard',
  includesAnnouncements: false,
  includesMissionaries: false,
};

export interface PrintDocument {
  html: string;
  /** The page size in points. A width above the height means landscape. */
  width: number;
  height: number;
}
