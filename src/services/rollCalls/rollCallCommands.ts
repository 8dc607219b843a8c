import { toIsoString } from '../../utils/time';
import type { CommandHandler } from '../sync/CommandHandler';
import type { FinishedRollCall } from './rollCallDraft';
import { buildRollCallQuery, buildRollCallsQuery } from './rollCallQueries';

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
    await queryClient.invalidateQueries({
      queryKey: buildRollCallsQuery(api, siteId).queryKey,
    });
  },
};

export const rollCallCommandHandlers = { create_roll_call: createRollCall };
