import { useTranslation } from 'react-i18next';
import { Button, FooterHint, InlineError } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface UploadSheetFooterProps {
  /** The status of the mutation that queues the files. */
  status: 'idle' | 'pending' | 'success' | 'error';
  onUpload(): void;
}

export function UploadSheetFooter({
  status,
  onUpload,
}: UploadSheetFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {status === 'error' && (
        <InlineError message={t('documents.upload.readFailed')} />
      )}
      {!isOnline && <FooterHint text={t('documents.upload.offlineHint')} />}
      <Button
        label={t('documents.upload.confirm')}
        // It stays busy while the sheet closes, so that a second tap cannot queue the files again.
        isLoading={status === 'pending' || status === 'success'}
        onPress={onUpload}
      />
    </>
  );
}
