import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Typography } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import {
  formatDuration,
  formatRecentTime,
  MINUTE_MS,
  toMilliseconds,
} from '../../utils/time';

const MIN_STATED_AGE_MS = 15 * MINUTE_MS;

interface ListAgeProps {
  listedAt: string | null;
  timeZone: string;
  isLoading?: boolean;
}

/** States, on a `StatusCard`, when the list of people on site was loaded. */
export function ListAge({ listedAt, timeZone, isLoading }: ListAgeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();

  function describeList(): string {
    if (!listedAt) {
      return t(isLoading ? 'rollCalls.list.loading' : 'rollCalls.list.missing');
    }
    const description = t(
      isOnline ? 'rollCalls.list.asOf' : 'rollCalls.list.offlineAsOf',
      {
        time: formatRecentTime(listedAt, timeZone, now),
      },
    );
    const ageMs = now - toMilliseconds(listedAt);
    return ageMs < MIN_STATED_AGE_MS
      ? description
      : t('rollCalls.list.withAge', {
          description,
          age: formatDuration(ageMs),
        });
  }

  return (
    <Row gap="sm">
      <Icon
        icon={isOnline ? Clock : CloudOff}
        size={16}
        color="textInverseSecondary"
      />
      <Typography variant="secondary" color="textInverseSecondary">
        {describeList()}
      </Typography>
    </Row>
  );
}
