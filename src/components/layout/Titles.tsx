import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../themes';
import { Typography } from '../text/Typography';
import { Column, Row } from './Flex';

/** The large title at the top of a screen's or a sheet's content. */
export function PageTitle({
  title,
  description,
}: {
  title: string;
  description?: string;
}) {
  return (
    <Column gap="xs">
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      {description ? (
        <Typography color="textSecondary">{description}</Typography>
      ) : null}
    </Column>
  );
}

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}) {
  return (
    <Row justify="space-between" wraps style={styles.section}>
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    columnGap: spacing.md,
  },
});
