import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../themes';

export function TallyMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.primary} />
      <Path
        d="M15 14v20M21 14v20M27 14v20M33 14v20M10 30l28-12"
        stroke={colors.onPrimary}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
