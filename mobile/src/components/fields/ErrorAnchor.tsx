import { createContext, useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

/** Provided by a screen's scroller: scrolls to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ErrorAnchorProps {
  /** The field's `ref` from react-hook-form, which calls `focus` on the first invalid field. */
  ref: Ref<{ focus: () => void }>;
  onFocus?: () => void;
  children: ReactNode;
}

/** Scrolls the field that it wraps into view when a submit fails on that field. */
export function ErrorAnchor({ ref, onFocus, children }: ErrorAnchorProps) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      onFocus?.();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));
  return <View ref={viewRef}>{children}</View>;
}
