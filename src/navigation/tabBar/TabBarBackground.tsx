import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../themes';

const NOTCH_RADIUS = 44;
const CORNER_RADIUS = 8;

export const NOTCH_WIDTH = 2 * NOTCH_RADIUS;

/** The distance from the top of the bar down to the centre of the notch. */
export const NOTCH_CENTER_Y = CORNER_RADIUS;

export function TabBarBackground({ height }: { height: number }) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={buildOutline(width, height)}
          fill={colors.surface}
          stroke={colors.border}
        />
      </Svg>
    </View>
  );
}

/** A semicircle between two rounded corners. The other edges lie outside the canvas, to hide their stroke. */
function buildOutline(width: number, height: number): string {
  const cornerWidth = 2 * CORNER_RADIUS;
  return [
    `M -1 0.5 H ${width / 2 - NOTCH_RADIUS - cornerWidth}`,
    `q ${cornerWidth} 0 ${cornerWidth} ${CORNER_RADIUS}`,
    `a ${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${NOTCH_WIDTH} 0`,
    `q 0 ${-CORNER_RADIUS} ${cornerWidth} ${-CORNER_RADIUS}`,
    `H ${width + 1} V ${height + 1} H -1 Z`,
  ].join(' ');
}
