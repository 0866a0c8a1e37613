export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof spacing;

export const radius = { tile: 12, control: 16, card: 20, sheet: 24, round: 999 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  field: 52,
  row: 60,
  tile: 48,
  smallIcon: 18,
  icon: 22,
  largeIcon: 32,
  progressBar: 6,
  dialogWidth: 400,
  columnWidth: 640,
  twoColumnWidth: 1080,
};

/** From this window width on, the editor shows its preview beside it. */
export const WIDE_BREAKPOINT = 900;

export const opacity = { pressed: 0.6, disabled: 0.45 };
