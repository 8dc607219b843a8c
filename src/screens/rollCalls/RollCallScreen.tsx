import { useQuery } from '@tanstack/react-query';
import { buildBoardQuery } from '../../services/register/boardQueries';
import { useRollCallDraft } from '../../services/rollCalls/useRollCallDraft';
import { useSession } from '../../services/session/SessionContext';
import { withSite, type SiteScreenProps } from '../common/withSite';
import { ActiveRollCall } from './ActiveRollCall';
import { RollCallStart } from './RollCallStart';

export const RollCallScreen = withSite(function RollCall({
  site,
}: SiteScreenProps<'RollCall'>) {
  const boardQuery = useQuery(buildBoardQuery(useSession().api, site.id));
  const draft = useRollCallDraft(site.id, boardQuery.data);
  return draft ? (
    <ActiveRollCall site={site} draft={draft} />
  ) : (
    <RollCallStart
      site={site}
      board={boardQuery.data}
      isBoardLoading={boardQuery.isLoading}
    />
  );
});
