import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import ioniconsSubset from '../../assets/fonts/Ionicons-Subset.ttf';
import loraSemiBold from '../../assets/fonts/Lora-SemiBold.ttf';

const FONT_ASSETS = {
  'Inter-Regular': interRegular,
  'Inter-Medium': interMedium,
  'Inter-SemiBold': interSemiBold,
  // Registered up front, or every icon on the first screen would wait for it and render twice.
  'Ionicons-Subset': ioniconsSubset,
  'Lora-SemiBold': loraSemiBold,
};

function buildFontFamily(name: keyof typeof FONT_ASSETS, webFallback: string): string {
  return Platform.OS === 'web' ? `${name}, ${webFallback}` : name;
}

export const fontFamilies = {
  regular: buildFontFamily('Inter-Regular', 'sans-serif'),
  medium: buildFontFamily('Inter-Medium', 'sans-serif'),
  semiBold: buildFontFamily('Inter-SemiBold', 'sans-serif'),
  serif: buildFontFamily('Lora-SemiBold', 'serif'),
};

/**
 * Resolves when text can be drawn. A browser draws it at once and swaps the font in.
 * A phone build embeds the fonts (app.config.js), so only Expo Go has anything to wait for.
 */
export async function prepareFonts(): Promise<void> {
  const sources = Object.entries(FONT_ASSETS).map(
    ([name, uri]) =>
      [name, { uri, display: uri === ioniconsSubset ? FontDisplay.BLOCK : FontDisplay.SWAP }] as const,
  );
  // After a failure, text stays in the system font.
  const loading = loadAsync(Object.fromEntries(sources)).catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
