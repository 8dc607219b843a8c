import { useEffect, useState } from 'react';
import { useDevice } from '../../device';
import type {
  DraftPerson,
  RollCallDraft,
} from '../../services/rollCalls/rollCallDraft';
import { useRollCallActions } from '../../services/rollCalls/useRollCallDraft';
import type { Site } from '../../services/sites/siteQueries';

const LIST_LOCK_DURATION_MS = 400;

/**
 * A marked row leaves the list and the next one moves under the finger. The list is then locked
 * briefly, so that a double tap cannot mark a missing person safe.
 */
export function useSafeMarking(site: Site, draft: RollCallDraft) {
  const { haptics } = useDevice();
  const { markSafe, markNotSeen } = useRollCallActions(site);
  const [lastPersonId, setLastPersonId] = useState<string | null>(null);
  const [isListLocked, setIsListLocked] = useState(false);

  useEffect(() => {
    if (isListLocked) {
      const timer = setTimeout(
        () => setIsListLocked(false),
        LIST_LOCK_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isListLocked]);

  function toggleSafe(person: DraftPerson) {
    if (person.markedSafeAt) {
      markNotSeen(person.id);
    } else {
      markSafe(person.id);
      haptics.playSuccess();
    }
    setLastPersonId(person.id);
    setIsListLocked(true);
  }

  const lastSafePerson = draft.people.find(
    person => person.id === lastPersonId && person.markedSafeAt,
  );
  return { toggleSafe, lastSafePerson, isListLocked };
}
