import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import brandMark from '../theme/brandMark.json';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';

const MARK_SIZE = 80;

export function BrandMark() {
  const { colors } = useTheme();
  return (
    <View style={styles.lockup}>
      <View aria-hidden style={styles.tile}>
        <BrandGradient />
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d={brandMark.path} fill={colors.onBrand} fillRule="evenodd" />
        </Svg>
      </View>
      <AppText variant="wordmark" role="heading">
        Prelude
      </AppText>
      <AppText isCentered>Sunday’s program, always with you.</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lockup: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  tile: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginBottom: spacing.sm,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
});
