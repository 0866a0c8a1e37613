import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, View, type ViewStyle } from 'react-native';

const START_DISTANCE = 12;
const COMMIT_DISTANCE = 60;
/** The share of the finger's movement that the content follows, with and without a page in that direction. */
const FOLLOW_RATIO = { available: 0.6, blocked: 0.15 };

// Without touchAction, the browser takes horizontal touches for itself and cancels the gesture.
const BROWSER_STYLE =
  Platform.OS === 'web' ? ({ touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle) : undefined;

interface SwipeAreaProps {
  onPrevious?: () => void;
  onNext?: () => void;
  children: ReactNode;
}

export function SwipeArea({ onPrevious, onNext, children }: SwipeAreaProps) {
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const handlers = useRef({ onPrevious, onNext });
  useEffect(() => {
    handlers.current = { onPrevious, onNext };
  });

  // Created once: a new PanResponder would lose the distance of a swipe in progress.
  // eslint-disable-next-line react-hooks/refs -- the ref is read in the gesture callbacks, not during render
  const [panResponder] = useState(() => {
    const findHandler = (distanceX: number) =>
      distanceX > 0 ? handlers.current.onPrevious : handlers.current.onNext;
    const endSwipe = () => {
      offset.setValue(0);
      setIsSwiping(false);
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) =>
        offset.setValue(dx * (findHandler(dx) ? FOLLOW_RATIO.available : FOLLOW_RATIO.blocked)),
      onPanResponderTerminate: endSwipe,
      onPanResponderRelease(_event, { dx }) {
        if (Math.abs(dx) > COMMIT_DISTANCE) findHandler(dx)?.();
        endSwipe();
      },
    });
  });

  return (
    <Animated.View
      {...panResponder.panHandlers}
      style={[BROWSER_STYLE, { transform: [{ translateX: offset }] }]}
    >
      {/* A mouse drag would otherwise end in a click on the row where it began. */}
      <View style={{ pointerEvents: isSwiping ? 'none' : 'auto' }}>{children}</View>
    </Animated.View>
  );
}
