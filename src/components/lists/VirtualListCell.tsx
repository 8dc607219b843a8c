import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Sends a layout event to the cell's current `onLayout`, and drops it once the cell is unmounted.
 * FlashList throws if a late event reaches the handler of an index that a shorter list no longer
 * has: https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualListCell({ onLayout, ...viewProps }: ViewProps) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={event => handlerRef.current?.(event)} />
  );
}
