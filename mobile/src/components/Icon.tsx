import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';
import iconFont from '../../assets/fonts/Ionicons-Subset.ttf';
import iconGlyphs from '../theme/iconGlyphs.json';
import type { TextColor } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';

/** After using a new Ionicons name, run `npm run assets` to add it to the subset. */
export type IconName = keyof typeof iconGlyphs;

const Glyph = createIconSet(iconGlyphs, 'Ionicons-Subset', iconFont);

interface IconProps {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** Always decorative: the control around it carries the accessible name. */
export function Icon({ name, color = 'accent', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Glyph name={name} size={size} color={colors[color]} />
    </View>
  );
}
