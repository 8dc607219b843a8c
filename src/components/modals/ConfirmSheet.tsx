import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { InlineError } from '../feedback/InlineError';
import { Typography } from '../text/Typography';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<
  SheetProps,
  'footer' | 'isScrollable'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <InlineError message={error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Typography color="textSecondary">{message}</Typography>
      {children}
    </Sheet>
  );
}
