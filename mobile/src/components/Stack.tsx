import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  /** Takes the free space of its parent. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills = false, style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, fills && styles.filling, style]} />;
}

export function Row({
  gap = 'md',
  fills = false,
  wraps = false,
  style,
  ...viewProps
}: StackProps & { wraps?: boolean }) {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap: spacing[gap] }, fills && styles.filling, wraps && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  filling: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
