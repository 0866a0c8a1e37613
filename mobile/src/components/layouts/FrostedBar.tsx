import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, sizes, spacing } from '../../theme/tokens';

/** The bar at the bottom of a screen, clear of the home indicator. */
export function FrostedBar({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View {...viewProps} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }, style]}>
      {Platform.OS !== 'android' && <BlurView tint={scheme} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.fill]} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    width: '100%',
    maxWidth: sizes.columnWidth,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
    boxShadow: `0 -4px 18px ${colors.shadow}`,
  },
  // Blur is slow on older Android phones, so the bar is opaque there.
  fill: { backgroundColor: Platform.OS === 'android' ? colors.sheet : colors.bar },
}));
