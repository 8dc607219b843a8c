import fc from 'fast-check';
import { buildUser } from '../../dev/builders/accounts';
import { buildSite } from '../../dev/builders/sites';
import { NetworkError } from '../../src/services/api/errors';
import { applyOutboxItems } from '../../src/services/attendance/applyOutboxItems';
import {
  getRecordTime,
  isOpenAttendance,
} from '../../src/services/attendance/attendanceTimes';
import {
  signInToSite,
  signOffSite,
} from '../../src/services/attendance/attendanceWrites';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { REFUSAL, startOutbox } from './startOutbox';

const NETWORK_MODES = [
  'online',
  'offline',
  'losing_responses',
  'stalling',
  'refusing',
];

export const stepsArbitrary = fc.array(
  fc.oneof(
    fc.constant({ action: 'signIn' }),
    fc.constant({ action: 'signOff' }),
    fc.constant({ action: 'restartApp' }),
    fc
      .constantFrom(...NETWORK_MODES)
      .map(value => ({ action: 'setNetworkMode', value })),
    fc
      .integer({ min: 0, max: MINUTE_MS })
      .map(value => ({ action: 'runTimers', value })),
    fc
      .integer({ min: -6, max: 20 })
      .map(value => ({ action: 'shiftClock', value })),
  ),
  { maxLength: 40, size: 'max' },
);

/** Runs `steps` on one phone, then restarts it online so that everything that can be sent is. */
export async function simulateOutbox(steps) {
  const enqueuedCommands = [];
  /** The ids that the server accepted, in order and with replays. */
  const deliveredIds = [];
  /** The records that the app showed after each step. */
  const snapshots = [];
  let confirmedRecords = [];
  let networkMode = 'online';
  let now = Date.parse('2027-01-13T20:00:00Z');
  let app = startOutbox(sendCommand);
  const getSession = () => ({
    outbox: app.outbox,
    device: { clock: { now: () => now } },
  });

  async function sendCommand(command) {
    if (networkMode === 'offline') {
      throw new NetworkError('request lost');
    }
    if (
      networkMode === 'refusing' &&
      !deliveredIds.includes(command.payload.id)
    ) {
      throw REFUSAL;
    }
    deliveredIds.push(command.payload.id);
    if (networkMode === 'losing_responses') {
      throw new NetworkError('response lost');
    }
    if (networkMode === 'stalling') {
      await new Promise(resolve => setTimeout(resolve, 10_000));
    }
    confirmedRecords = applyOutboxItems(confirmedRecords, [{ command }], now);
  }

  function recordEnqueuedCommand() {
    enqueuedCommands.push(app.outbox.getItems().at(-1).command);
  }

  const listRecords = () =>
    applyOutboxItems(confirmedRecords, app.outbox.getItems(), now);
  const actions = {
    signIn() {
      signInToSite(getSession(), {
        site: buildSite(),
        profile: buildUser(),
        reason: 'Delivery',
      });
      recordEnqueuedCommand();
    },
    signOff() {
      const record = listRecords().find(isOpenAttendance);
      if (
        record &&
        !app.outbox
          .getItems()
          .some(item => item.recordId === record.id && item.refusal)
      ) {
        signOffSite(getSession(), record, getRecordTime(record, now));
        recordEnqueuedCommand();
      }
    },
    restartApp() {
      app.outbox.stop();
      app = startOutbox(sendCommand, app.storage);
    },
    setNetworkMode: mode => (networkMode = mode),
    runTimers: durationMs => jest.advanceTimersByTimeAsync(durationMs),
    shiftClock: hours => (now += hours * HOUR_MS),
  };

  const finalSteps = [
    { action: 'setNetworkMode', value: 'online' },
    { action: 'restartApp' },
  ];
  for (const { action, value } of [...steps, ...finalSteps]) {
    await actions[action](value);
    await jest.advanceTimersByTimeAsync(0);
    snapshots.push(listRecords());
  }
  app.outbox.stop();
  return {
    enqueuedCommands,
    deliveredIds,
    snapshots,
    remainingItems: app.outbox.getItems(),
  };
}
