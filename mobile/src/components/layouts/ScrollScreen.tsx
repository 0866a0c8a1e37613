import { ScrollView } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen({ onRefresh, children, ...frameProps }: ScrollScreenProps) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, { gap: spacing.md }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
