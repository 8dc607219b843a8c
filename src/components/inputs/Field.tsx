import type { PropsWithChildren } from 'react';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { InlineError } from '../feedback/InlineError';
import { Column } from '../layout/Flex';
import { Typography } from '../text/Typography';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      {!isLabelHidden && (
        <Typography variant="secondaryStrong">{label}</Typography>
      )}
      {children}
      <InlineError message={error} />
      {hint && !error ? (
        <Typography variant="secondary" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}

/** The outlined box that text and select fields share. */
export function useInputBoxStyle({
  isFocused,
  hasError,
}: {
  isFocused: boolean;
  hasError: boolean;
}) {
  const styles = useStyles();
  return [
    styles.box,
    (isFocused || hasError) && styles.emphasizedBox,
    hasError && styles.invalidBox,
  ];
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 13,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // The padding gives up what the border gains, so that the content does not move.
  emphasizedBox: {
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.success,
  },
  invalidBox: { borderColor: colors.danger },
}));
