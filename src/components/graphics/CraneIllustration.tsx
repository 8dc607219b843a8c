import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors, type ColorName } from '../../themes';

const VIEW_WIDTH = 256;
const VIEW_HEIGHT = 142;

interface CraneIllustrationProps {
  width?: number;
  lineColor?: ColorName;
}

export function CraneIllustration({
  width = VIEW_WIDTH,
  lineColor = 'text',
}: CraneIllustrationProps) {
  const colors = useColors();
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      aria-hidden
    >
      <Circle cx={194} cy={58} r={46} fill={colors.primary} opacity={0.16} />
      <G
        fill="none"
        stroke={colors[lineColor]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M2 141h252" />
        <Path d="M58 141V27M72 141V27M58 36l14 15-14 15 14 15-14 15 14 15-14 15 14 15" />
        <Path d="M23 27h184l-8 9H23zM29 27 65 2l107 25M65 2v25M27 36v12h17V36" />
        <Path d="M168 36v26M157 73l11-11 11 11" />
        <Path d="M109 141V87M221 141V87M137 141V97M165 141V97M193 141V97M109 97h112M109 119h112" />
        <Rect
          x={147}
          y={73}
          width={42}
          height={8}
          rx={2}
          fill={colors.primary}
        />
      </G>
    </Svg>
  );
}
