import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  radii,
  sizes,
  spacing,
  tones,
  useColors,
  type Tone,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { Typography } from '../text/Typography';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress(): void };
  /** Shown below the message, such as a row of buttons. */
  children?: ReactNode;
}

export function Banner({ tone, icon, message, action, children }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const hasLargeText = useHasLargeText();
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, !hasLargeText && styles.inlineAction]}
    >
      <Typography
        variant="secondaryStrong"
        color={foreground}
        align="right"
        style={styles.actionLabel}
      >
        {action.label}
      </Typography>
    </Touchable>
  );
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row gap="md" style={styles.row}>
        <Icon icon={icon} color={foreground} />
        <Typography
          variant="secondaryStrong"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Typography>
        {!hasLargeText && actionButton}
      </Row>
      {hasLargeText && actionButton}
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radii.banner },
  row: { minHeight: sizes.touchTarget },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
  footer: { paddingBottom: spacing.md },
});
