import type { BrowserContextOptions, Page } from '@playwright/test';

export interface DisplayVariant {
  contextOptions: BrowserContextOptions;
  textScale?: number;
}

export const DISPLAY_VARIANTS: Record<string, DisplayVariant> = {
  light: { contextOptions: {} },
  dark: { contextOptions: { colorScheme: 'dark' } },
  narrow: { contextOptions: { viewport: { width: 320, height: 640 } } },
  largeText: { contextOptions: {}, textScale: 2 },
  wide: { contextOptions: { viewport: { width: 1280, height: 800 } } },
};

/** Takes effect from the next page load. */
export async function presetTextScale(page: Page, textScale = 1): Promise<void> {
  await page.addInitScript((scale) => {
    if (window !== window.top) return;
    localStorage.setItem(
      'prelude/preferences#000',
      JSON.stringify({ version: 1, state: { textScale: scale } }),
    );
  }, textScale);
}
