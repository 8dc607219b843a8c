import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room above the input for its label and the end of the previous field. */
const TOP_MARGIN = 96;

/** Scrolls the focused input into view once the keyboard has shrunk the scroll view. */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  isEnabled: boolean,
) {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const nativeScrollView = scrollViewRef.current?.getNativeScrollRef();
      if (nativeScrollView) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          nativeScrollView,
          (_left, top) =>
            scrollViewRef.current?.scrollTo({
              y: Math.max(0, top - TOP_MARGIN),
            }),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollViewRef, isEnabled]);
}
