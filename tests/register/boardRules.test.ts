import { buildBoard, buildBoardEntry } from '../../dev/builders/register';
import {
  isOverdue,
  summarizeBoard,
} from '../../src/services/register/boardSummary';
import { getReminderState } from '../../src/services/register/reminders';
import { coalesceCalls } from '../../src/utils/coalesceCalls';

const NOW = Date.parse('2027-01-14T14:41:00+11:00');

it('counts spellings of a company that differ in case as one', () => {
  const entries = ['Ruiz Plumbing', 'Ridge Roofing', 'ridge roofing'].map(
    company => buildBoardEntry({ company }),
  );

  expect(summarizeBoard(buildBoard(entries), NOW).companies).toEqual([
    { company: 'Ridge Roofing', headcount: 2 },
    { company: 'Ruiz Plumbing', headcount: 1 },
  ]);
});

it('does not count a sign-in from a clock a day slow as overdue', () => {
  const entry = buildBoardEntry({
    arrivedAt: '2027-01-13T07:00:00+11:00',
    effectiveArrivedAt: '2027-01-14T07:00:00+11:00',
  });

  expect(isOverdue(entry, NOW)).toBe(false);
});

it.each([
  [
    'allowed',
    { remainingCount: 2, nextAllowedAt: '2027-01-14T14:41:00+11:00' },
  ],
  [
    'too_soon',
    { remainingCount: 2, nextAllowedAt: '2027-01-14T14:42:00+11:00' },
  ],
  [
    'unavailable',
    { remainingCount: 0, nextAllowedAt: '2027-01-14T14:42:00+11:00' },
  ],
])('a reminder is %s with the quota %j', (expectedKind, reminderQuota) => {
  const state = getReminderState(buildBoardEntry({ reminderQuota }), {
    now: NOW,
    isSmsAvailable: true,
  });

  expect(state.kind).toBe(expectedKind);
});

it('coalesces the calls made during a run into one more run', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = coalesceCalls(task);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(2);
});
