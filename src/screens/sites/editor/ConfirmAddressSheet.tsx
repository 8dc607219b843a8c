import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconTile, ListCard, ListRow } from '../../../components';
import type { ConfirmSheetState } from '../../../hooks/useConfirmSheet';

export function ConfirmAddressSheet({
  address,
  ...sheetProps
}: ConfirmSheetState & { address: string }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('sites.reportAddress.confirmTitle')}
      message={t('sites.reportAddress.confirmMessage')}
      confirmLabel={t('sites.reportAddress.confirm')}
      cancelLabel={t('sites.reportAddress.cancel')}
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
