import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing, tones, useColors, type Tone } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { Typography } from '../text/Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Typography variant="captionStrong" color={foreground}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 12,
  },
});
