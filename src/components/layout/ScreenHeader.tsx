import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { FontScaleLimit } from '../text/FontScaleLimit';
import { Typography } from '../text/Typography';
import { Column, Row } from './Flex';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title and the subtitle. */
  children?: ReactNode;
  backKind?: 'back' | 'close';
  /** Defaults to leaving the screen. */
  onBack?(): void;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  children,
  backKind = 'back',
  onBack,
  action,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon={backKind === 'back' ? ChevronLeft : X}
        accessibilityLabel={t(`common.${backKind}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <Column fills>
        <FontScaleLimit>
          {title ? (
            <Typography
              role="heading"
              variant="bodyStrong"
              align="center"
              numberOfLines={1}
            >
              {title}
            </Typography>
          ) : null}
          {subtitle ? (
            <Typography
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
            >
              {subtitle}
            </Typography>
          ) : null}
          {children}
        </FontScaleLimit>
      </Column>
      <Row justify="flex-end" gap="sm" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  action: { minWidth: sizes.touchTarget },
});
