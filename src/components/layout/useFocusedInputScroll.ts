import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room above the input for its label and the end of the previous field. */
const TOP_MARGIN = 96;

/** Returns `ScrollView` props that bring its focused input into view when the keyboard opens. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasFocusedInputRef = useRef(false);

  const scrollToFocusedInput = useCallback(() => {
    const nativeScrollView = scrollViewRef.current?.getNativeScrollRef();
    if (
      nativeScrollView &&
      hasFocusedInputRef.current &&
      Keyboard.isVisible()
    ) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        nativeScrollView,
        (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
      );
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    ref: scrollViewRef,
    // On Android the scroll view shrinks only after keyboardDidShow, and until then has no room to scroll.
    onLayout: scrollToFocusedInput,
    onFocus() {
      hasFocusedInputRef.current = true;
    },
    onBlur() {
      hasFocusedInputRef.current = false;
    },
  };
}
