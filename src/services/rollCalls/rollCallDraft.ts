import { createRecordId } from '../../utils/ids';
import { HOUR_MS, toIsoString, toMilliseconds } from '../../utils/time';
import type { Schemas } from '../api/types';
import type { Board, BoardEntry } from '../register/boardQueries';
import type { RollCallPerson } from './rollCallQueries';

const ABANDONED_AFTER_MS = 2 * HOUR_MS;

/** `id` and `mobile` last only as long as the draft. */
export interface DraftPerson extends RollCallPerson {
  id: string;
  mobile: string | null;
}

/** A roll call in progress. */
export interface RollCallDraft {
  id: string;
  startedAt: string;
  listedAt: string | null;
  people: DraftPerson[];
}

export interface AddedPerson {
  fullName: string;
  company: string;
  isSafe: boolean;
}

export type FinishedRollCall = Omit<Schemas['CreateRollCallRequest'], 'sentAt'>;

export function createDraft(
  board: Board | undefined,
  now: number,
): RollCallDraft {
  const draft = {
    id: createRecordId(),
    startedAt: toIsoString(now),
    listedAt: null,
    people: [],
  };
  return board ? mergeBoard(draft, board) : draft;
}

/** Whether `draft` was left open, so that its marks say nothing about who is safe now. */
export function isAbandoned(draft: RollCallDraft, now: number): boolean {
  return now - toMilliseconds(draft.startedAt) > ABANDONED_AFTER_MS;
}

/**
 * Adds the people whom `draft` lacks. Anyone missing from `board` is flagged and never removed,
 * because signing off is no proof of having left.
 */
export function mergeBoard(draft: RollCallDraft, board: Board): RollCallDraft {
  const boardPeople = board.entries.map(toDraftPerson);
  const boardIds = new Set(boardPeople.map(({ id }) => id));
  const draftIds = new Set(draft.people.map(({ id }) => id));
  const knownPeople = draft.people.map(person => ({
    ...person,
    isNoLongerListed: person.kind !== 'added' && !boardIds.has(person.id),
  }));
  const newPeople = boardPeople.filter(({ id }) => !draftIds.has(id));
  return {
    ...draft,
    listedAt: board.generatedAt,
    people: sortByName([...knownPeople, ...newPeople]),
  };
}

export function addPerson(
  draft: RollCallDraft,
  { fullName, company, isSafe }: AddedPerson,
  now: number,
): RollCallDraft {
  const person: DraftPerson = {
    id: createRecordId(),
    fullName,
    company: company || null,
    mobile: null,
    kind: 'added',
    arrivedAt: null,
    isNoLongerListed: false,
    markedSafeAt: isSafe ? toIsoString(now) : null,
  };
  return { ...draft, people: sortByName([...draft.people, person]) };
}

/** A `markedSafeAt` of null returns the person to not seen. */
export function setMarkedSafeAt(
  draft: RollCallDraft,
  personId: string,
  markedSafeAt: string | null,
): RollCallDraft {
  return {
    ...draft,
    people: draft.people.map(person =>
      person.id === personId ? { ...person, markedSafeAt } : person,
    ),
  };
}

export function finishDraft(
  draft: RollCallDraft,
  now: number,
): FinishedRollCall {
  return {
    ...draft,
    finishedAt: toIsoString(now),
    people: draft.people.map(person => ({
      fullName: person.fullName,
      company: person.company,
      kind: person.kind,
      arrivedAt: person.arrivedAt,
      isNoLongerListed: person.isNoLongerListed,
      markedSafeAt: person.markedSafeAt,
    })),
  };
}

export function groupByResult<Person extends RollCallPerson>(people: Person[]) {
  return {
    notSeen: people.filter(person => person.markedSafeAt === null),
    safe: people.filter(person => person.markedSafeAt !== null),
  };
}

function toDraftPerson(entry: BoardEntry): DraftPerson {
  return {
    // A member who has signed off and in again is still one person.
    id: entry.userId ?? entry.attendanceId,
    fullName: entry.fullName,
    company: entry.company,
    mobile: entry.mobile,
    kind: entry.userId ? 'member' : 'visitor',
    arrivedAt: entry.arrivedAt,
    isNoLongerListed: false,
    markedSafeAt: null,
  };
}

function sortByName(people: DraftPerson[]): DraftPerson[] {
  const collator = new Intl.Collator();
  return people.sort((first, second) =>
    collator.compare(first.fullName, second.fullName),
  );
}
