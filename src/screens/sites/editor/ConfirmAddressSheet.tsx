import Mail from 'lucide-react-native/icons/mail';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconTile, ListCard, ListRow } from '../../../components';

interface ConfirmAddressSheetProps {
  address: string;
  isOpen: boolean;
  onClose(): void;
  /** Called once the sheet has gone, because saving may open another. */
  onConfirmed(): void;
}

export function ConfirmAddressSheet({
  address,
  isOpen,
  onClose,
  onConfirmed,
}: ConfirmAddressSheetProps) {
  const { t } = useTranslation();
  const isConfirmed = useRef(false);

  function handleConfirm() {
    isConfirmed.current = true;
    onClose();
  }

  function handleClosed() {
    if (isConfirmed.current) {
      isConfirmed.current = false;
      onConfirmed();
    }
  }

  return (
    <ConfirmSheet
      title={t('sites.reportAddress.confirmTitle')}
      message={t('sites.reportAddress.confirmMessage')}
      confirmLabel={t('sites.reportAddress.confirm')}
      cancelLabel={t('sites.reportAddress.cancel')}
      isOpen={isOpen}
      onConfirm={handleConfirm}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <ListCard>
        <ListRow
          title={address.trim()}
          leading={<IconTile icon={Mail} tone="info" />}
        />
      </ListCard>
    </ConfirmSheet>
  );
}
