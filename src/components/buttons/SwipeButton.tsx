import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDevice } from '../../device';
import { createThemedStyles, radii, sizes } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Typography } from '../text/Typography';
import { useSwipeGesture } from './useSwipeGesture';

const THUMB_INSET = 6;
const THUMB_SIZE = sizes.swipe - 2 * THUMB_INSET;
const LABEL_FADE_DISTANCE = 140;

interface SwipeButtonProps {
  label: string;
  /** Replaces `label` after a tap. It is the only cue when motion is reduced. */
  tapHint: string;
  /** A screen reader activates the control as a button, so this should not mention swiping. */
  accessibilityLabel: string;
  isDisabled: boolean;
  onConfirm(): void;
}

export function SwipeButton({
  label,
  tapHint,
  accessibilityLabel,
  isDisabled,
  onConfirm,
}: SwipeButtonProps) {
  const styles = useStyles();
  const { haptics } = useDevice();
  const [maxOffset, setMaxOffset] = useState(0);
  const [wasTapped, setWasTapped] = useState(false);

  function confirmAction() {
    haptics.playSuccess();
    onConfirm();
  }

  const { offset, gesture } = useSwipeGesture({
    maxOffset,
    isEnabled: !isDisabled,
    onSwipe: confirmAction,
    onTap: () => setWasTapped(true),
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offset.get() / LABEL_FADE_DISTANCE),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        aria-disabled={isDisabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={isDisabled ? undefined : confirmAction}
        onAccessibilityTap={isDisabled ? undefined : confirmAction}
        onLayout={event =>
          setMaxOffset(event.nativeEvent.layout.width - sizes.swipe)
        }
        style={[styles.track, isDisabled && styles.disabledTrack]}
      >
        <Animated.View style={labelStyle}>
          <Typography
            variant="button"
            color={isDisabled ? 'outline' : 'textInverse'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {wasTapped ? tapHint : label}
          </Typography>
        </Animated.View>
        <Animated.View
          style={[styles.thumb, isDisabled && styles.disabledThumb, thumbStyle]}
        >
          <Icon
            icon={ChevronsRight}
            size={26}
            color={isDisabled ? 'outline' : 'onPrimary'}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: sizes.swipe,
    justifyContent: 'center',
    paddingHorizontal: sizes.swipe - THUMB_INSET,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInverse,
  },
  disabledTrack: { backgroundColor: colors.surfaceMuted },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    left: THUMB_INSET,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  disabledThumb: { backgroundColor: colors.surface },
}));
