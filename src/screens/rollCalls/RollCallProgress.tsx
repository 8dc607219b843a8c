import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner, ProgressBar, StatusCard, Typography } from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useNow } from '../../hooks/useNow';
import {
  groupByResult,
  isAbandoned,
  type RollCallDraft,
} from '../../services/rollCalls/rollCallDraft';
import { describeResult } from '../../services/rollCalls/rollCallText';
import { formatDuration, toMilliseconds } from '../../utils/time';
import { ListAge } from './ListAge';

export function RollCallProgress({
  draft,
  timeZone,
}: {
  draft: RollCallDraft;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const { notSeen, safe } = groupByResult(draft.people);
  return (
    <>
      {isAbandoned(draft, now) && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('rollCalls.active.abandoned', {
            age: formatDuration(now - toMilliseconds(draft.startedAt)),
          })}
        />
      )}
      <StatusCard>
        <Typography
          aria-live="polite"
          variant={isCompact ? 'title' : 'display'}
          color="textInverse"
        >
          {describeResult({
            notSeenCount: notSeen.length,
            safeCount: safe.length,
            listedAt: draft.listedAt,
          })}
        </Typography>
        <ProgressBar
          fraction={safe.length / Math.max(draft.people.length, 1)}
          trackColor="surfaceInverseMuted"
          accessibilityLabel={t('rollCalls.active.progress')}
        />
        <ListAge listedAt={draft.listedAt} timeZone={timeZone} />
      </StatusCard>
    </>
  );
}
