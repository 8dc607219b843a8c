import type { Schemas } from '../../src/services/api/types';
import {
  createDraft,
  finishDraft,
} from '../../src/services/rollCalls/rollCallDraft';
import { MINUTE_MS, toIsoString } from '../../src/utils/time';
import type { ApiUser } from './accounts';

/** Records a roll call of everyone on the board, finishing at `now`. */
export async function takeRollCall(
  manager: ApiUser,
  siteId: string,
  { now, notSeenCount = 0 }: { now: number; notSeenCount?: number },
): Promise<Schemas['RollCall']> {
  const board = await manager.api.get('/sites/{siteId}/board', {
    path: { siteId },
  });
  const startedAt = now - 11 * MINUTE_MS;
  const rollCall = finishDraft(createDraft(board, startedAt), now);
  return manager.api.post('/sites/{siteId}/roll-calls', {
    path: { siteId },
    body: {
      ...rollCall,
      listedAt: toIsoString(startedAt),
      sentAt: toIsoString(now),
      people: rollCall.people.map((person, index) => ({
        ...person,
        markedSafeAt:
          index < notSeenCount
            ? null
            : toIsoString(startedAt + (1 + (index % 7)) * MINUTE_MS),
      })),
    },
  });
}
