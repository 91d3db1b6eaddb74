import { useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

// Leaves a one-line message visible above the anchor.
const ANCHOR_MARGIN = 64;

/**
 * Scrolls to the top of the child whose `onLayout` is `setAnchor`. Scrolling to the end instead
 * would hide the start of a long reply, which is where a red-flag prompt is.
 */
export function useScrollAnchor() {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  // Keeps the end of the conversation above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function scrollToAnchor() {
    scrollRef.current?.scrollTo({ y: offsetRef.current, animated: !isMotionReduced });
  }

  function setAnchor(event: LayoutChangeEvent) {
    offsetRef.current = Math.max(event.nativeEvent.layout.y - ANCHOR_MARGIN, 0);
    scrollToAnchor();
  }

  return { scrollRef, setAnchor, scrollToAnchor };
}
