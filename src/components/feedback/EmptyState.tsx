import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useColors, type Tone } from '../../themes';
import { CraneIllustration } from '../graphics/CraneIllustration';
import { Icon } from '../graphics/Icon';
import { Column } from '../layout/Flex';
import { Typography } from '../text/Typography';

interface EmptyStateProps {
  /** Without an icon, the crane is drawn. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'success',
  title,
  message,
  children,
}: EmptyStateProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {icon ? (
        <View style={[styles.circle, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} size={38} color={foreground} />
        </View>
      ) : (
        <CraneIllustration />
      )}
      <Column gap="sm" style={styles.text}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  text: { width: '100%', maxWidth: 310 },
});
