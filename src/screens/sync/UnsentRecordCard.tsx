import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Column,
  InlineError,
  Row,
  Typography,
} from '../../components';
import { useDevice } from '../../device';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeErrorBody } from '../../services/api/describeError';
import type { UnsentRecord } from '../../services/sync/unsentRecords';
import { formatRecentTime } from '../../utils/time';

const badgesByStatus = {
  refused: { tone: 'danger', icon: CloudAlert },
  offline: { tone: 'info', icon: CloudOff },
  failing: { tone: 'warning', icon: RefreshCw },
  sending: { tone: 'info', icon: CloudUpload },
} as const;

interface UnsentRecordCardProps {
  record: UnsentRecord;
  onRetry(): void;
  onDiscard(): void;
}

export function UnsentRecordCard({
  record,
  onRetry,
  onDiscard,
}: UnsentRecordCardProps) {
  const { t } = useTranslation();
  const { clock, locale } = useDevice();
  const status = getStatus(record, useIsOnline());
  return (
    <Card>
      <Row>
        <Badge label={t(`sync.status.${status}`)} {...badgesByStatus[status]} />
      </Row>
      {record.changes.map(({ title, createdAt }) => (
        <Column key={title}>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="secondary" color="textSecondary">
            {t('sync.savedAt', {
              time: formatRecentTime(
                createdAt,
                locale.getTimeZone(),
                clock.now(),
              ),
            })}
          </Typography>
        </Column>
      ))}
      <InlineError
        message={record.refusal && describeErrorBody(record.refusal)}
      />
      {(record.refusal || record.isFailing) && (
        <Row gap="sm">
          <Button
            fillsRow
            variant="secondary"
            size="medium"
            label={t('sync.retry')}
            onPress={onRetry}
          />
          <Button
            fillsRow
            variant="danger"
            size="medium"
            label={t('sync.discard.action')}
            onPress={onDiscard}
          />
        </Row>
      )}
    </Card>
  );
}

function getStatus(
  record: UnsentRecord,
  isOnline: boolean,
): keyof typeof badgesByStatus {
  if (record.refusal) {
    return 'refused';
  }
  if (!isOnline) {
    return 'offline';
  }
  return record.isFailing ? 'failing' : 'sending';
}
