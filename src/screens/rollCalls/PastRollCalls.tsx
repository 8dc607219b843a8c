import { useInfiniteQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Row,
} from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import {
  buildRollCallsQuery,
  type RollCallSummary,
} from '../../services/rollCalls/rollCallQueries';
import { useUnsentRollCalls } from '../../services/rollCalls/useUnsentRollCalls';
import { useSession } from '../../services/session/SessionContext';
import type { Site } from '../../services/sites/siteQueries';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { QueryContent } from '../common/QueryContent';

export function PastRollCalls({ site }: { site: Site }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(
    buildRollCallsQuery(useSession().api, site.id),
  );
  const unsentRollCalls = useUnsentRollCalls(site.id);
  // The server can already have one whose response was lost.
  const sentSummaries = (query.data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(({ id }) =>
      unsentRollCalls.every(({ summary }) => summary.id !== id),
    );
  const isEmpty = unsentRollCalls.length + sentSummaries.length === 0;

  return (
    <>
      {!isEmpty && (
        <ListCard>
          {unsentRollCalls.map(({ summary, refusal }) => (
            <RollCallRow
              key={summary.id}
              site={site}
              summary={summary}
              outboxState={refusal ? 'refused' : 'waiting'}
            />
          ))}
          {sentSummaries.map(summary => (
            <RollCallRow key={summary.id} site={site} summary={summary} />
          ))}
        </ListCard>
      )}
      <QueryContent
        query={query}
        errorTitle={t('rollCalls.past.loadFailed')}
        timeZone={site.timeZone}
      >
        {() =>
          isEmpty && (
            <EmptyState
              icon={ClipboardList}
              title={t('rollCalls.past.emptyTitle')}
              message={t('rollCalls.past.emptyMessage')}
            />
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          size="medium"
          label={t('rollCalls.past.showOlder')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

interface RollCallRowProps {
  site: Site;
  summary: RollCallSummary;
  outboxState?: 'waiting' | 'refused';
}

function RollCallRow({ site, summary, outboxState }: RollCallRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, startedAt, takenByName, safeCount, notSeenCount } = summary;
  return (
    <ListRow
      title={formatDateTime(startedAt, site.timeZone)}
      subtitle={joinDetails(
        notSeenCount > 0 &&
          t('rollCalls.notSeenCount', { count: notSeenCount }),
        t('rollCalls.safeCount', { count: safeCount }),
        takenByName,
      )}
      leading={
        notSeenCount > 0 ? (
          <IconTile icon={TriangleAlert} tone="danger" />
        ) : (
          <IconTile icon={Check} tone="success" />
        )
      }
      onPress={() =>
        navigation.navigate('RollCallDetail', {
          siteId: site.id,
          rollCallId: id,
        })
      }
    >
      {outboxState && (
        <Row>
          <Badge
            label={t(`rollCalls.past.${outboxState}`)}
            tone={outboxState === 'refused' ? 'danger' : 'info'}
          />
        </Row>
      )}
    </ListRow>
  );
}
