import { fontFamilies } from './fonts';

const { regular, medium, semiBold, serif } = fontFamilies;

export const TEXT_VARIANTS = {
  wordmark: { fontFamily: serif, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: serif, fontSize: 28, lineHeight: 35 },
  serifTitle: { fontFamily: serif, fontSize: 23, lineHeight: 30 },
  serifBody: { fontFamily: serif, fontSize: 17, lineHeight: 23 },
  title: { fontFamily: semiBold, fontSize: 22, lineHeight: 28 },
  large: { fontFamily: regular, fontSize: 21, lineHeight: 29 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: semiBold, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Like the phones' own text scaling, a heading gains no more points than body text does. */
export function scaleTextStyle(variant: TextVariant, textScale: number) {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scaledSize = fontSize + Math.min(fontSize, TEXT_VARIANTS.body.fontSize) * (textScale - 1);
  return { fontFamily, fontSize: scaledSize, lineHeight: (lineHeight * scaledSize) / fontSize };
}
