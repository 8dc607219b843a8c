import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../themes';
import {
  applyPan,
  applyZoom,
  IDENTITY_TRANSFORM,
  type ZoomLayout,
} from '../../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
}

/** Fills its parent. The image zooms by pinch or double tap, and pans while it is zoomed. */
export function ZoomableImage({ uri, accessibilityLabel }: ZoomableImageProps) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, animatedStyle } = useZoomGesture({ viewport, aspectRatio });

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          <Image
            accessible
            aria-label={accessibilityLabel}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function useZoomGesture(layout: ZoomLayout) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      'worklet';
      transform.set(applyZoom(transform.get(), scaleChange, { x, y }, layout));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX: x, changeY: y }) => {
      'worklet';
      transform.set(applyPan(transform.get(), { x, y }, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const target =
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, layout);
      transform.set(
        withTiming({ ...target }, { duration: ANIMATION_DURATION_MS }),
      );
    },
  });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle,
  };
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
