import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  ScreenHeader,
  Typography,
  useShowToast,
} from '../../components';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../services/session/SessionContext';
import {
  groupUnsentRecords,
  type UnsentRecord,
} from '../../services/sync/unsentRecords';
import { useOutboxItems } from '../../services/sync/useOutboxItems';
import { joinDetails } from '../../utils/text';
import { UnsentRecordCard } from './UnsentRecordCard';

export function UnsentItemsScreen({ navigation }: ScreenProps<'UnsentItems'>) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const records = groupUnsentRecords(useOutboxItems());
  const [recordToDiscard, setRecordToDiscard] = useState<UnsentRecord | null>(
    null,
  );
  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      {records.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        >
          <Button
            variant="secondary"
            size="medium"
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      ) : (
        <Typography color="textSecondary">{t('sync.description')}</Typography>
      )}
      {records.map(record => (
        <UnsentRecordCard
          key={record.recordId}
          record={record}
          onRetry={() => outbox.retryRecord(record.recordId)}
          onDiscard={() => setRecordToDiscard(record)}
        />
      ))}
      <DiscardSheet
        record={recordToDiscard}
        onClose={() => setRecordToDiscard(null)}
      />
    </Screen>
  );
}

function DiscardSheet({
  record,
  onClose,
}: {
  record: UnsentRecord | null;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showToast = useShowToast();
  const changes = useRetainedValue(record)?.changes ?? [];

  function discardRecord() {
    if (record) {
      outbox.discardRecord(record.recordId);
      showToast(t('sync.discard.done'));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isOpen={record !== null}
      isDestructive
      title={t('sync.discard.title')}
      subtitle={joinDetails(...changes.map(change => change.title))}
      message={t('sync.discard.message')}
      confirmLabel={t('sync.discard.confirm')}
      cancelLabel={t('sync.discard.cancel')}
      onConfirm={discardRecord}
      onClose={onClose}
    />
  );
}
