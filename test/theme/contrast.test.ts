import { describe, expect, test } from 'vitest';
import { PALETTES } from '../../mobile/src/theme/palettes';

type Rgb = number[];

const MINIMUM_CONTRAST = 4.5;
const HILL_OPACITY = 0.65;

function compositeColor(backdrop: Rgb, color: string, opacity = 1): Rgb {
  const channels = color.startsWith('#')
    ? color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16))
    : color.match(/[\d.]+/g)!.map(Number);
  const alpha = (channels[3] ?? 1) * opacity;
  return backdrop.map((channel, index) => channel * (1 - alpha) + channels[index] * alpha);
}

/** WCAG 2 relative luminance. */
function computeLuminance(color: Rgb): number {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeLowestContrast(textColor: string, backgrounds: Rgb[]): number {
  const ratios = backgrounds.map(
    (background) =>
      (computeLuminance(compositeColor(background, textColor)) + 0.05) /
      (computeLuminance(background) + 0.05),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

// axe cannot judge text over a gradient or an SVG, so these compose the layers that are really behind it.
describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
  const skies = [colors.skyTop, colors.skyMiddle, colors.skyHorizon].map((color) =>
    compositeColor([0, 0, 0], color),
  );
  const farHill = compositeColor(skies[2], colors.hillFar, HILL_OPACITY);
  const middleHill = compositeColor(farHill, colors.hillMiddle, HILL_OPACITY);
  const landscape = [
    ...skies,
    farHill,
    middleHill,
    compositeColor(middleHill, colors.hillNear, HILL_OPACITY),
  ];
  const surfaces = [colors.card, colors.bar, colors.sheet, colors.field].flatMap((fill) =>
    landscape.map((backdrop) => compositeColor(backdrop, fill)),
  );

  test('keeps main text readable anywhere on the landscape', () => {
    expect(computeLowestContrast(colors.text, landscape)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  test.each(['text', 'soft', 'accent', 'danger'] as const)(
    'keeps %s readable on the sky and on every surface',
    (name) => {
      expect(computeLowestContrast(colors[name], [...skies, ...surfaces])).toBeGreaterThanOrEqual(
        MINIMUM_CONTRAST,
      );
    },
  );

  test.each(['accent', 'success', 'warning', 'danger'] as const)('keeps %s readable on its tint', (tone) => {
    const tints = surfaces.map((surface) => compositeColor(surface, colors[`${tone}Tint`]));
    expect(computeLowestContrast(colors[tone], tints)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  test('keeps the main button readable at both ends of its gradient', () => {
    const ends = [colors.gradientStart, colors.gradientEnd].map((color) => compositeColor([0, 0, 0], color));
    expect(computeLowestContrast(colors.onBrand, ends)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});
