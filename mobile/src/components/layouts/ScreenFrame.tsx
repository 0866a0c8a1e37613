import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/tokens';
import { Column } from '../Stack';
import { FrostedBar } from './FrostedBar';
import { Landscape } from './Landscape';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** The landscape, safe areas and keyboard avoidance of every screen. Its child does the scrolling. */
export function ScreenFrame({ header, footer, maxWidth = sizes.columnWidth, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={styles.filling}>
      <Landscape />
      {/* Android draws edge to edge, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.filling,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {Boolean(header) && <Column style={[styles.header, { maxWidth }]}>{header}</Column>}
        {children}
        {Boolean(footer) && (
          <FrostedBar>
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          </FrostedBar>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The `contentContainerStyle` of a screen's scroller: a centred column that ends clear of the tab bar. */
export function useContentStyle(): ViewStyle {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.columnWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.lg,
  };
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  header: {
    width: '100%',
    minHeight: sizes.touchTarget + spacing.md + spacing.sm,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
