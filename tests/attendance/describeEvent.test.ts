import {
  buildAttendance,
  buildAttendanceEvent,
} from '../../dev/builders/attendance';
import { describeEvent } from '../../src/services/attendance/describeEvent';
import { HOUR_MS } from '../../src/utils/time';

const attendance = buildAttendance();
const ONE_HOUR_LATER = '2027-01-13T21:02:00Z';

function buildCorrection(changes) {
  return buildAttendanceEvent({
    kind: 'corrected',
    actorId: 'user-sam',
    actorName: 'Sam Okafor',
    oldValue: attendance,
    newValue: { ...attendance, ...changes },
    note: 'Confirmed by phone',
    receivedAt: '2027-01-14T22:00:00Z',
  });
}

it('says that a delayed sign-in was made without signal', () => {
  const event = buildAttendanceEvent({ receivedAt: ONE_HOUR_LATER });

  expect(describeEvent(event, attendance)).toEqual({
    title: 'Signed in at 7:02\u00a0am',
    lines: ['No signal. Received 8:02\u00a0am'],
  });
});

it('does not mistake a slow clock for a delay', () => {
  const event = buildAttendanceEvent({
    receivedAt: ONE_HOUR_LATER,
    clockOffsetMs: HOUR_MS,
  });

  expect(describeEvent(event, attendance).lines).toEqual([
    'Received 8:02\u00a0am',
  ]);
});

it('titles a correction with its only change', () => {
  const event = buildCorrection({ departedAt: '2027-01-14T01:00:00Z' });

  expect(describeEvent(event, attendance)).toEqual({
    title: 'Departure set to 12:00\u00a0pm',
    lines: ['By Sam Okafor, 15 January, 9:00\u00a0am', '“Confirmed by phone”'],
  });
});

it('lists the old and new value of each of several changes', () => {
  const event = buildCorrection({
    arrivedAt: ONE_HOUR_LATER,
    reason: 'Fit-off',
  });

  expect(describeEvent(event, attendance).lines.slice(0, 2)).toEqual([
    'Arrival changed from 7:02\u00a0am to 8:02\u00a0am',
    'Reason changed from “Electrical rough-in” to “Fit-off”',
  ]);
});
