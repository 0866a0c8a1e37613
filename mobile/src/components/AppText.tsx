import { Text, type TextProps, type TextStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { TextColor } from '../theme/palettes';
import { scaleTextStyle, TEXT_VARIANTS, type TextVariant } from '../theme/textStyles';
import { useTheme } from '../theme/ThemeProvider';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const variantStyles = useVariantStyles();
  return (
    <Text
      {...textProps}
      style={[variantStyles[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}

const useVariantStyles = createStyles(({ textScale }): Record<string, TextStyle> => {
  const variants = Object.keys(TEXT_VARIANTS) as TextVariant[];
  return Object.fromEntries(
    variants.map((variant) => [
      variant,
      { ...scaleTextStyle(variant, textScale), flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    ]),
  );
});
