import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { sizes, spacing, type ColorName } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Column, Row } from '../layout/Flex';
import { Typography } from '../text/Typography';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown after the text, or below it in a compact layout. */
  badge?: ReactNode;
  /** Shown after the text, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own, outside the pressable area. */
  action?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  action,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !action,
}: ListRowProps) {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading}
      <Column fills>
        <Typography variant="bodyStrong" color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="secondary" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
        {isCompact && badge ? <Row style={styles.detail}>{badge}</Row> : null}
        {children ? <View style={styles.detail}>{children}</View> : null}
      </Column>
      {!isCompact && badge}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  detail: { marginTop: spacing.xs },
});
