import {
  addPerson,
  createDraft,
  finishDraft,
  mergeBoard,
  setMarkedSafeAt,
} from '../../src/services/rollCalls/rollCallDraft';
import { describeResult } from '../../src/services/rollCalls/rollCallText';
import { buildBoardOf } from './buildBoardOf';

const NOW_TEXT = '2027-01-14T03:41:00.000Z';
const NOW = Date.parse(NOW_TEXT);

it("lists the board's people by name, all not seen", () => {
  const draft = createDraft(buildBoardOf('Zoe Hall', 'Émile Roy'), NOW);

  expect(draft.people).toMatchObject([
    { fullName: 'Émile Roy', markedSafeAt: null },
    { fullName: 'Zoe Hall', markedSafeAt: null },
  ]);
});

it('adds the people of a newer board and keeps earlier results', () => {
  const draft = setMarkedSafeAt(
    createDraft(buildBoardOf('Ana'), NOW),
    'user Ana',
    NOW_TEXT,
  );

  const { people } = mergeBoard(draft, buildBoardOf('Ana', 'Ben'));

  expect(people).toMatchObject([
    { fullName: 'Ana', markedSafeAt: NOW_TEXT },
    { fullName: 'Ben', markedSafeAt: null },
  ]);
});

it('keeps and flags a person who is missing from a newer board', () => {
  const draft = createDraft(buildBoardOf('Ana'), NOW);

  const { people } = mergeBoard(draft, buildBoardOf());

  expect(people).toMatchObject([
    { fullName: 'Ana', isNoLongerListed: true, markedSafeAt: null },
  ]);
});

it('does not flag an added person, who is on no board', () => {
  const draft = addPerson(
    createDraft(undefined, NOW),
    { fullName: 'Dana', company: '', isSafe: false },
    NOW,
  );

  const { people } = mergeBoard(draft, buildBoardOf());

  expect(people).toMatchObject([{ fullName: 'Dana', isNoLongerListed: false }]);
});

it('lists a member once after a second sign-in', () => {
  const draft = createDraft(buildBoardOf('Ana'), NOW);
  const newerBoard = buildBoardOf('Ana');
  newerBoard.entries[0].attendanceId = 'second attendance';

  expect(mergeBoard(draft, newerBoard).people).toHaveLength(1);
});

it('leaves mobile numbers and user ids out of the finished record', () => {
  const { people } = finishDraft(createDraft(buildBoardOf('Ana'), NOW), NOW);

  expect(people).toEqual([
    {
      fullName: 'Ana',
      company: 'Brightline Electrical',
      kind: 'member',
      arrivedAt: '2027-01-14T07:02:00+11:00',
      isNoLongerListed: false,
      markedSafeAt: null,
    },
  ]);
});

it.each([
  [{ notSeenCount: 4, safeCount: 8, listedAt: NOW_TEXT }, '4 not seen'],
  [{ notSeenCount: 0, safeCount: 8, listedAt: NOW_TEXT }, 'All safe'],
  [{ notSeenCount: 0, safeCount: 8, listedAt: null }, '8 safe'],
  [{ notSeenCount: 0, safeCount: 0, listedAt: NOW_TEXT }, '0 safe'],
])('describes %j as "%s"', (result, expected) => {
  expect(describeResult(result)).toBe(expected);
});
