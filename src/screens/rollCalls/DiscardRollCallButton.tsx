import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../components';
import { useRollCallActions } from '../../services/rollCalls/useRollCallDraft';
import type { Site } from '../../services/sites/siteQueries';
import { useConfirmSheet } from '../../hooks/useConfirmSheet';

export function DiscardRollCallButton({ site }: { site: Site }) {
  const { t } = useTranslation();
  const confirmation = useConfirmSheet(
    useRollCallActions(site).discardRollCall,
  );
  return (
    <>
      <IconButton
        icon={Trash}
        accessibilityLabel={t('rollCalls.discard.button')}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        isDestructive
        title={t('rollCalls.discard.title')}
        message={t('rollCalls.discard.message')}
        confirmLabel={t('rollCalls.discard.confirm')}
        cancelLabel={t('rollCalls.discard.cancel')}
      />
    </>
  );
}
