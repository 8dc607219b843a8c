import { useLiveBoard } from '../../services/register/boardHooks';
import { useRollCallDraft } from '../../services/rollCalls/useRollCallDraft';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';
import { ActiveRollCall } from './ActiveRollCall';
import { RollCallStart } from './RollCallStart';

export const RollCallScreen = withManagedSite(function RollCall({
  site,
}: ManagedSiteScreenProps<'RollCall'>) {
  const boardQuery = useLiveBoard(site.id).query;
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
