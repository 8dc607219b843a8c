import { buildAttendance } from '../../dev/builders/attendance';
import { applyOutboxItems } from '../../src/services/attendance/applyOutboxItems';
import { HOUR_MS } from '../../src/utils/time';

const record = buildAttendance();
const ARRIVED_AT = Date.parse(record.arrivedAt);
const NOW = ARRIVED_AT + 8 * HOUR_MS;
const DEPARTED_AT = '2027-01-14T03:00:00Z';

function buildSignInItem(payload = record) {
  return { command: { kind: 'sign_in', payload }, refusal: null };
}

function buildSignOffItem(refusal = null) {
  return {
    command: {
      kind: 'sign_off',
      payload: { attendanceId: record.id, departedAt: DEPARTED_AT },
    },
    refusal,
  };
}

it('adds an unsent sign-in as an open record', () => {
  const records = applyOutboxItems([], [buildSignInItem()], NOW);

  expect(records).toEqual([{ ...record, unsentChange: 'sign_in' }]);
});

it('shows one record when the server has a sign-in whose response was lost', () => {
  const records = applyOutboxItems([record], [buildSignInItem()], NOW);

  expect(records).toEqual([record]);
});

it('applies an unsent sign-off to an auto-closed record', () => {
  const records = applyOutboxItems(
    [buildAttendance({ status: 'auto_closed' })],
    [buildSignOffItem()],
    NOW,
  );

  expect(records).toMatchObject([
    { status: 'signed_off', departedAt: DEPARTED_AT, unsentChange: 'sign_off' },
  ]);
});

it("keeps a manager's departure over an unsent one", () => {
  const correctedRecord = buildAttendance({
    departedAt: '2027-01-14T01:00:00Z',
  });

  expect(
    applyOutboxItems([correctedRecord], [buildSignOffItem()], NOW),
  ).toEqual([correctedRecord]);
});

it('ignores a refused item', () => {
  const refusedItem = buildSignOffItem({ code: 'time_in_future' });

  expect(applyOutboxItems([record], [refusedItem], NOW)).toEqual([record]);
});

it('closes the earlier of two open records', () => {
  const laterRecord = buildAttendance({
    id: 'attendance-2',
    arrivedAt: DEPARTED_AT,
  });

  const records = applyOutboxItems(
    [record],
    [buildSignInItem(laterRecord)],
    NOW,
  );

  expect(records.map(({ status }) => status)).toEqual([
    'on_site',
    'auto_closed',
  ]);
});

it('closes a record after 18 hours without hearing from the server', () => {
  const records = applyOutboxItems([record], [], ARRIVED_AT + 18 * HOUR_MS);

  expect(records).toMatchObject([{ status: 'auto_closed', departedAt: null }]);
});

it('keeps a record open when its arrival came from a clock a day slow', () => {
  const slowRecord = buildAttendance({
    arrivedAt: '2027-01-12T20:02:00Z',
    effectiveArrivedAt: record.arrivedAt,
  });

  expect(applyOutboxItems([slowRecord], [], NOW)).toEqual([slowRecord]);
});
