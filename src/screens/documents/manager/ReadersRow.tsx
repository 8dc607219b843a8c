import { useQuery } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Divider,
  EmptyState,
  IconTile,
  ListRow,
  SegmentedControl,
  Sheet,
  Typography,
  VirtualList,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useNow } from '../../../hooks/useNow';
import type { Schemas } from '../../../services/api/types';
import {
  buildReadersQuery,
  type SiteDocument,
} from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import { useSession } from '../../../services/session/SessionContext';
import { joinDetails } from '../../../utils/text';
import { formatRecentTime } from '../../../utils/time';
import { QueryContent } from '../../common/QueryContent';

const TABS = ['opened', 'notOpened'] as const;

/** Counts who has opened the current version, and lists them in a sheet. */
export function ReadersRow({
  document,
  timeZone,
}: {
  document: SiteDocument;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const query = useQuery(buildReadersQuery(useSession().api, document));
  const summary =
    query.data &&
    t('documents.readers.summary', {
      openedCount: query.data.filter(reader => reader.openedAt).length,
      count: query.data.length,
    });

  function showReaders() {
    query.refetch();
    sheet.open();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Eye} />}
        title={t('documents.readers.title')}
        subtitle={summary}
        onPress={showReaders}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isScrollable={false}
        title={t('documents.readers.title')}
        subtitle={joinDetails(document.title, formatVersionName(document))}
      >
        <QueryContent
          query={query}
          errorTitle={t('documents.readers.loadFailed')}
          timeZone={timeZone}
        >
          {readers => <ReaderList readers={readers} timeZone={timeZone} />}
        </QueryContent>
      </Sheet>
    </>
  );
}

function ReaderList({
  readers,
  timeZone,
}: {
  readers: Schemas['DocumentReader'][];
  timeZone: string;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const [tab, setTab] = useState<(typeof TABS)[number]>('opened');
  const readersByTab = {
    opened: readers.filter(reader => reader.openedAt),
    notOpened: readers.filter(reader => !reader.openedAt),
  };
  const options = TABS.map(value => ({
    value,
    label: joinDetails(
      t(`documents.readers.${value}.tab`),
      String(readersByTab[value].length),
    ),
  }));

  return (
    <>
      <SegmentedControl options={options} value={tab} onChange={setTab} />
      <VirtualList
        data={readersByTab[tab]}
        keyExtractor={reader => reader.userId}
        renderItem={({ item: { fullName, company, openedAt } }) => (
          <ListRow
            leading={
              <Avatar name={fullName} tone={openedAt ? 'success' : 'neutral'} />
            }
            title={fullName}
            subtitle={company}
          >
            {openedAt && (
              <Typography variant="captionStrong" color="success">
                {t('documents.readers.openedAt', {
                  time: formatRecentTime(openedAt, timeZone, now),
                })}
              </Typography>
            )}
          </ListRow>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={Eye}
            tone="neutral"
            title={t(`documents.readers.${tab}.empty`)}
          />
        }
      />
    </>
  );
}
