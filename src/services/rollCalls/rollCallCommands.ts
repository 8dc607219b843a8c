import { toIsoString } from '../../utils/time';
import type { CommandHandler } from '../sync/CommandHandler';
import type { FinishedRollCall } from './rollCallDraft';
import {
  buildRollCallQuery,
  buildRollCallsQuery,
  type RollCallPage,
  type RollCallSummary,
} from './rollCallQueries';

const createRollCall: CommandHandler<{
  siteId: string;
  rollCall: FinishedRollCall;
}> = {
  async send({ siteId, rollCall }, { api, device, queryClient }) {
    const savedRollCall = await api.post('/sites/{siteId}/roll-calls', {
      path: { siteId },
      body: { ...rollCall, sentAt: toIsoString(device.clock.now()) },
    });
    queryClient.setQueryData(
      buildRollCallQuery(api, siteId, rollCall.id).queryKey,
      savedRollCall,
    );
    const { queryKey } = buildRollCallsQuery(api, siteId);
    queryClient.setQueryData(
      queryKey,
      data =>
        data && {
          ...data,
          pages: prependSummary(data.pages, savedRollCall.summary),
        },
    );
    // Not awaited: offline, a refetch waits for signal and would block the queue until then.
    queryClient.invalidateQueries({ queryKey });
  },
};

/** `pages` already has `summary` when an earlier response was lost. */
function prependSummary(
  pages: RollCallPage[],
  summary: RollCallSummary,
): RollCallPage[] {
  return pages.map((page, index) => {
    const otherItems = page.items.filter(({ id }) => id !== summary.id);
    return {
      ...page,
      items: index === 0 ? [summary, ...otherItems] : otherItems,
    };
  });
}

export const rollCallCommandHandlers = { create_roll_call: createRollCall };
