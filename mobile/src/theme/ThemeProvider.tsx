import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, type Palette } from './palettes';
import { WIDE_BREAKPOINT } from './tokens';

/** Below this width, measured in units of the text size, side-by-side content is stacked. */
const COMPACT_BREAKPOINT = 290;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  /** The app's own text size, applied on top of the system's. */
  textScale: number;
  isCompact: boolean;
  isWide: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: PALETTES.light,
  textScale: 1,
  isCompact: false,
  isWide: false,
});

interface ThemeProviderProps {
  appearance: 'system' | Theme['scheme'];
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ appearance, textScale, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / (textScale * fontScale) < COMPACT_BREAKPOINT;
  const isWide = width >= WIDE_BREAKPOINT;
  const theme = useMemo(
    () => ({ scheme, colors: PALETTES[scheme], textScale, isCompact, isWide }),
    [scheme, textScale, isCompact, isWide],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
