import fc from 'fast-check';
import { isOpenAttendance } from '../../src/services/attendance/attendanceTimes';
import { simulateOutbox, stepsArbitrary } from './simulateOutbox';

function checkSimulations(seed, checkInvariant) {
  const property = fc.asyncProperty(stepsArbitrary, async steps =>
    checkInvariant(await simulateOutbox(steps)),
  );
  return fc.assert(property, { seed, numRuns: 50 });
}

it('either delivers each command under its one id, or keeps it as refused', () =>
  checkSimulations(1, ({ enqueuedCommands, deliveredIds, remainingItems }) => {
    const expectedIds = enqueuedCommands.map(command => command.payload.id);
    const refusedIds = remainingItems
      .filter(item => item.refusal)
      .map(item => item.command.payload.id);

    expect([...new Set(deliveredIds), ...refusedIds].sort()).toEqual(
      expectedIds.sort(),
    );
  }));

it('delivers in order, and replays only the latest command', () =>
  checkSimulations(2, ({ enqueuedCommands, deliveredIds }) => {
    const indexes = deliveredIds.map(id =>
      enqueuedCommands.findIndex(command => command.payload.id === id),
    );

    expect(indexes).toEqual(
      [...indexes].sort((first, second) => first - second),
    );
  }));

it('shows at most one open record', () =>
  checkSimulations(3, ({ snapshots }) => {
    const openCounts = snapshots.map(
      records => records.filter(isOpenAttendance).length,
    );

    expect(Math.max(...openCounts)).toBeLessThanOrEqual(1);
  }));

it('shows no departure before its arrival', () =>
  checkSimulations(4, ({ snapshots }) => {
    const reversedRecords = snapshots
      .flat()
      .filter(
        record => record.departedAt && record.departedAt < record.arrivedAt,
      );

    expect(reversedRecords).toEqual([]);
  }));
