import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, CardList, EmptyState } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useRetainedValue } from '../../../hooks/useRetainedValue';
import { useIsSmsAvailable } from '../../../services/auth/loginHooks';
import {
  emptyBoardFilter,
  filterBoardEntries,
} from '../../../services/register/boardFilter';
import type { LiveBoard } from '../../../services/register/boardHooks';
import type {
  Board,
  BoardEntry,
} from '../../../services/register/boardQueries';
import { summarizeBoard } from '../../../services/register/boardSummary';
import { getReminderState } from '../../../services/register/reminders';
import type { Site } from '../../../services/sites/siteQueries';
import { formatRecentTime } from '../../../utils/time';
import { QueryContent } from '../../common/QueryContent';
import { UnsentItemsBanner } from '../../sync/UnsentItemsBanner';
import { NoFilterMatches } from '../NoFilterMatches';
import { BoardRow } from './BoardRow';
import { BoardToolbar } from './BoardToolbar';
import { ReminderSheet } from './ReminderSheet';

interface BoardTabProps {
  site: Site;
  liveBoard: LiveBoard;
  onSignIn(): void;
}

export function BoardTab(props: BoardTabProps) {
  const { t } = useTranslation();
  return (
    <QueryContent
      query={props.liveBoard.query}
      errorTitle={t('register.board.loadFailed')}
      showsDataAge={false}
    >
      {board => <BoardList {...props} board={board} />}
    </QueryContent>
  );
}

function BoardList({
  site,
  liveBoard,
  board,
  onSignIn,
}: BoardTabProps & { board: Board }) {
  const now = useNow();
  const isSmsAvailable = useIsSmsAvailable();
  const [filter, setFilter] = useState(emptyBoardFilter);
  const [recipient, setRecipient] = useState<BoardEntry | null>(null);
  const shownRecipient = useRetainedValue(recipient);
  const entries = filterBoardEntries(board.entries, filter, now);
  const isSiteEmpty = board.entries.length === 0;

  const toolbar = (
    <BoardToolbar
      summary={summarizeBoard(board, now)}
      matchCount={entries.length}
      isSmsAvailable={isSmsAvailable}
      filter={filter}
      onChange={changes => setFilter({ ...filter, ...changes })}
    />
  );
  return (
    <>
      {liveBoard.status === 'disconnected' ? (
        <BoardAgeBanner
          time={formatRecentTime(board.generatedAt, site.timeZone, now)}
        />
      ) : (
        <UnsentItemsBanner />
      )}
      <CardList
        items={entries}
        keyExtractor={entry => entry.attendanceId}
        onRefresh={liveBoard.query.refetch}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={isSiteEmpty ? null : toolbar}
        ListEmptyComponent={
          isSiteEmpty ? (
            <EmptyBoard site={site} onSignIn={onSignIn} />
          ) : (
            <NoFilterMatches onClear={() => setFilter(emptyBoardFilter)} />
          )
        }
        renderRow={entry => (
          <BoardRow
            entry={entry}
            timeZone={site.timeZone}
            now={now}
            reminderState={getReminderState(entry, { now, isSmsAvailable })}
            onRemind={() => setRecipient(entry)}
          />
        )}
      />
      {shownRecipient && (
        <ReminderSheet
          isOpen={recipient !== null}
          onClose={() => setRecipient(null)}
          site={site}
          board={board}
          recipient={shownRecipient}
        />
      )}
    </>
  );
}

function BoardAgeBanner({ time }: { time: string }) {
  const { t } = useTranslation();
  const messageKey = useIsOnline()
    ? 'register.board.reconnecting'
    : 'common.offlineSince';
  return (
    <Banner tone="info" icon={CloudOff} message={t(messageKey, { time })} />
  );
}

function EmptyBoard({ site, onSignIn }: Omit<BoardTabProps, 'liveBoard'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('register.board.empty.title')}
      message={t(`register.board.empty.${site.status}`)}
    >
      {site.status === 'active' && (
        <Button
          variant="secondary"
          size="medium"
          icon={UserPlus}
          label={t('register.board.empty.action')}
          onPress={onSignIn}
        />
      )}
    </EmptyState>
  );
}
