import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ScrollToViewContext } from '../fields/ErrorAnchor';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen({ onRefresh, children, ...frameProps }: ScrollScreenProps) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollerRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollerRef.current?.scrollTo({ y, animated: false }));
  }, []);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollerRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      >
        <View ref={contentRef} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
