import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  sizes,
  tones,
  useColors,
  type ColorName,
  type Tone,
} from '../../themes';
import { getInitials } from '../../utils/text';
import { Icon } from '../graphics/Icon';
import { Typography } from '../text/Typography';

interface TileProps {
  tone?: Tone;
  /** People and events are round; sites and things are square. */
  shape?: 'square' | 'round';
}

export function IconTile({
  icon,
  tone = 'neutral',
  shape,
}: TileProps & { icon: LucideIcon }) {
  return (
    <Tile tone={tone} shape={shape}>
      <Icon icon={icon} size={22} color={getForeground(tone)} />
    </Tile>
  );
}

/** Shows up to three characters, such as a number or a revision label. */
export function TextTile({
  text,
  tone = 'neutral',
  shape,
}: TileProps & { text: string }) {
  return (
    <Tile tone={tone} shape={shape}>
      <Typography
        variant="button"
        color={getForeground(tone)}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Typography>
    </Tile>
  );
}

export function Avatar({
  name,
  tone,
  shape = 'round',
}: TileProps & { name: string }) {
  return <TextTile text={getInitials(name)} tone={tone} shape={shape} />;
}

function Tile({
  tone = 'neutral',
  shape = 'square',
  children,
}: PropsWithChildren<TileProps>) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        styles[shape],
        { backgroundColor: colors[tones[tone].background] },
      ]}
    >
      {children}
    </View>
  );
}

function getForeground(tone: Tone): ColorName {
  return tone === 'neutral' ? 'text' : tones[tone].foreground;
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: radii.input },
  round: { borderRadius: radii.full },
  text: { fontSize: 15 },
});
