import { useEffect } from 'react';
import { i18n } from '../../i18n';
import { toIsoString } from '../../utils/time';
import type { Board } from '../register/boardQueries';
import { useSession } from '../session/SessionContext';
import type { Site } from '../sites/siteQueries';
import type { StorageKey } from '../storage/JsonStore';
import { useStoredValue } from '../storage/useStoredValue';
import {
  addPerson,
  createDraft,
  finishDraft,
  isAbandoned,
  mergeBoard,
  setMarkedSafeAt,
  type AddedPerson,
  type RollCallDraft,
} from './rollCallDraft';

function getDraftKey(siteId: string): StorageKey<RollCallDraft | null> {
  return { name: `rollCallDraft.${siteId}`, defaultValue: null };
}

/** The site's roll call in progress, or null. It takes in each `board` that loads meanwhile. */
export function useRollCallDraft(
  siteId: string,
  board: Board | undefined,
): RollCallDraft | null {
  const { durableStore, device } = useSession();

  useEffect(() => {
    const key = getDraftKey(siteId);
    const draft = durableStore.get(key);
    if (draft && board && !isAbandoned(draft, device.clock.now())) {
      durableStore.set(key, mergeBoard(draft, board));
    }
  }, [durableStore, device, siteId, board]);

  return useStoredValue(durableStore, getDraftKey(siteId));
}

/** Each action is stored before it returns, so a roll call survives a restart. */
export function useRollCallActions(site: Site) {
  const { durableStore, device, outbox } = useSession();
  const { clock } = device;
  const key = getDraftKey(site.id);

  function updateDraft(getNextDraft: (draft: RollCallDraft) => RollCallDraft) {
    durableStore.update(key, draft => draft && getNextDraft(draft));
  }

  return {
    startRollCall: (board: Board | undefined) =>
      durableStore.set(key, createDraft(board, clock.now())),
    markSafe: (personId: string) =>
      updateDraft(draft =>
        setMarkedSafeAt(draft, personId, toIsoString(clock.now())),
      ),
    markNotSeen: (personId: string) =>
      updateDraft(draft => setMarkedSafeAt(draft, personId, null)),
    addPerson: (person: AddedPerson) =>
      updateDraft(draft => addPerson(draft, person, clock.now())),
    discardRollCall: () => durableStore.remove(key),
    finishRollCall(draft: RollCallDraft) {
      outbox.enqueue({
        recordId: draft.id,
        queue: 'records',
        title: i18n.t('rollCalls.outboxTitle', { siteName: site.name }),
        command: {
          kind: 'create_roll_call',
          payload: {
            siteId: site.id,
            rollCall: finishDraft(draft, clock.now()),
          },
        },
      });
      durableStore.remove(key);
    },
  };
}
