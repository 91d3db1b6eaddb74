import { type RefObject, useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

import { spacing } from './tokens/metrics';

// Leaves room for the field's hint or error.
const FIELD_MARGIN = spacing.xxxl;

type ScrollHandlerName = 'onContentSizeChange' | 'onFocus' | 'onLayout' | 'onScroll';

/**
 * Returns the props that make a scroll view keep its focused field above the keyboard.
 * `coveredHeight` is the part of its lower edge that a footer overlaps.
 */
export function useFocusedFieldScroll(
  coveredHeight = 0,
): Pick<ScrollViewProps, ScrollHandlerName> & { ref: RefObject<ScrollView | null> } {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    const container = scrollView?.getNativeScrollRef();
    if (!scrollView || !container) return;
    // The callback does not run for a field outside `container`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_x, y, _width, height) => {
      const viewport = viewportRef.current;
      const minimumOffset = y + height + FIELD_MARGIN - (viewport.height - coveredHeight);
      if (minimumOffset > viewport.offset) scrollView.scrollTo({ y: minimumOffset });
    });
  }, [coveredHeight]);

  // iOS resizes the scroll view before this event, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  const storeOffset = useCallback(({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }, []);

  return {
    ref: scrollViewRef,
    onContentSizeChange: revealField,
    onFocus: revealField,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      revealField();
    },
    onScroll: storeOffset,
  };
}
