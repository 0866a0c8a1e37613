import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

const DURATION_MS = 180;

/** Slides up on mount, unless the system asks for reduced motion. */
export function SlideIn({ style, ...viewProps }: ViewProps) {
  const [offset] = useState(() => new Animated.Value(spacing.xxl));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      const duration = isMotionReduced ? 0 : DURATION_MS;
      Animated.timing(offset, {
        toValue: 0,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => offset.stopAnimation();
  }, [offset]);

  return <Animated.View {...viewProps} style={[style, { transform: [{ translateY: offset }] }]} />;
}
