import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radii,
  sizes,
  spacing,
} from '../../../themes';
import { getDropIndex } from '../../../utils/reorder';
import { Touchable } from '../../buttons/Touchable';
import { Icon } from '../../graphics/Icon';

export const ROW_GAP = spacing.sm;
/** Less than the distance at which a scroll view claims the touch. */
const ACTIVATION_DISTANCE = 4;

export interface Drag {
  fromIndex: number;
  toIndex: number;
  offsetY: number;
}

interface DraggableRowProps {
  index: number;
  label: string;
  rowHeights: number[];
  drag: SharedValue<Drag | null>;
  isDisabled: boolean;
  onMeasure(height: number): void;
  onDrop(fromIndex: number, toIndex: number): void;
  onPressHandle(): void;
  children: ReactNode;
}

export function DraggableRow(props: DraggableRowProps) {
  const { label, rowHeights, drag, isDisabled, onMeasure, onPressHandle } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const gesture = useDragGesture(props);
  const dragStyle = useDragStyle(props);
  return (
    <Animated.View
      onLayout={event => onMeasure(event.nativeEvent.layout.height + ROW_GAP)}
      style={[styles.card, dragStyle]}
    >
      {props.children}
      {rowHeights.length > 1 && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <Touchable
              aria-label={t('common.reorder.handle', { label })}
              disabled={isDisabled}
              // The release that ends a drag is not a tap.
              onPress={() => drag.get() === null && onPressHandle()}
              style={styles.handle}
            >
              <Icon icon={GripVertical} size={22} color="textSecondary" />
            </Touchable>
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

function useDragGesture({
  index,
  rowHeights,
  drag,
  isDisabled,
  onDrop,
}: DraggableRowProps) {
  return usePanGesture({
    enabled: !isDisabled,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationY }) => {
      'worklet';
      const toIndex = getDropIndex(rowHeights, index, translationY);
      drag.set({ fromIndex: index, toIndex, offsetY: translationY });
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      const toIndex = getDropIndex(rowHeights, index, translationY);
      if (canceled || toIndex === index) {
        drag.set(null);
      } else {
        scheduleOnRN(onDrop, index, toIndex);
      }
    },
  });
}

/** The dragged row follows the finger, and each row that it has passed shifts into its slot. */
function useDragStyle({ index, rowHeights, drag }: DraggableRowProps) {
  return useAnimatedStyle(() => {
    const activeDrag = drag.get();
    if (!activeDrag) {
      return { zIndex: 0, transform: [{ translateY: 0 }] };
    }
    const { fromIndex, toIndex, offsetY } = activeDrag;
    if (index === fromIndex) {
      return { zIndex: 1, transform: [{ translateY: offsetY }] };
    }
    const isPassed =
      index >= Math.min(fromIndex, toIndex) &&
      index <= Math.max(fromIndex, toIndex);
    const shift = isPassed
      ? Math.sign(fromIndex - index) * (rowHeights[fromIndex] ?? 0)
      : 0;
    const translateY = withTiming(shift, { duration: ANIMATION_DURATION_MS });
    return { zIndex: 0, transform: [{ translateY }] };
  });
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: ROW_GAP,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.swipe,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
