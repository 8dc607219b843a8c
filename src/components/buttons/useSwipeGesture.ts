import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../themes';

/** The share of the track that a swipe must cover. A gloved thumb rarely reaches the end. */
const COMPLETION_RATIO = 0.6;
const ACTIVATION_DISTANCE = 6;
const NUDGE_DISTANCE = 32;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface SwipeGestureOptions {
  maxOffset: number;
  isEnabled: boolean;
  onSwipe(): void;
  onTap(): void;
}

/** Moves `offset` with a horizontal drag on the UI thread. A tap moves it briefly, as a cue. */
export function useSwipeGesture({
  maxOffset,
  isEnabled,
  onSwipe,
  onTap,
}: SwipeGestureOptions) {
  const offset = useSharedValue(0);
  const pan = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(clamp(translationX, 0, maxOffset));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const isComplete =
        !canceled && translationX >= maxOffset * COMPLETION_RATIO;
      offset.set(withTiming(isComplete ? maxOffset : 0, TIMING));
      if (isComplete) {
        scheduleOnRN(onSwipe);
      }
    },
  });
  const tap = useTapGesture({
    enabled: isEnabled,
    onActivate: () => {
      'worklet';
      offset.set(
        withSequence(withTiming(NUDGE_DISTANCE, TIMING), withTiming(0, TIMING)),
      );
      scheduleOnRN(onTap);
    },
  });
  return { offset, gesture: useCompetingGestures(pan, tap) };
}
