import type { ErrorBody } from '../api/errors';
import { useProfile } from '../profile/profileHooks';
import { useOutboxItems } from '../sync/useOutboxItems';
import { groupByResult, type FinishedRollCall } from './rollCallDraft';
import type { RollCall } from './rollCallQueries';

interface UnsentRollCall extends RollCall {
  refusal: ErrorBody | null;
}

/** The site's roll calls that are still in the outbox, newest first, as the server will return them. */
export function useUnsentRollCalls(siteId: string): UnsentRollCall[] {
  const { fullName } = useProfile();
  return useOutboxItems()
    .flatMap(({ command, refusal }) =>
      command.kind === 'create_roll_call' && command.payload.siteId === siteId
        ? { ...toRollCall(command.payload.rollCall, fullName), refusal }
        : [],
    )
    .reverse();
}

function toRollCall(
  { people, ...details }: FinishedRollCall,
  takenByName: string,
): RollCall {
  const { notSeen, safe } = groupByResult(people);
  return {
    summary: {
      ...details,
      takenByName,
      safeCount: safe.length,
      notSeenCount: notSeen.length,
      hasClockWarning: false,
      isReceivedLate: false,
    },
    people: [...notSeen, ...safe],
  };
}
