import { createHash } from 'node:crypto';
import moment from 'moment-timezone';
import { HOUR_MS, MINUTE_MS, toIsoString } from '../../src/utils/time';
import {
  correctAttendance,
  signInToSite,
  signOffSite,
} from '../actions/attendance';
import { setServerTime } from '../backend/control';
import type { InductedWorker, SampleContext } from './createSampleSite';

/** From Sunday to Saturday. */
const ATTENDANCE_RATES = [0, 0.85, 0.9, 0.95, 0.85, 0.75, 0.3];
const FORGOTTEN_SIGN_OFF_RATE = 0.04;
const GATE_OPENING_HOUR = 6.5;
const USUAL_SHIFT_MS = 8 * HOUR_MS;
const MIN_REST_MS = 2 * HOUR_MS;

/** Records the worker's attendance from the day after the site opened until now. */
export async function createSampleAttendance(
  context: SampleContext,
  worker: InductedWorker,
): Promise<void> {
  const currentArrival = getCurrentArrival(context, worker);
  const day = moment.tz(context.openedAt, context.timeZone).startOf('day');
  while (day.add(1, 'day').valueOf() < context.now) {
    const getFraction = (purpose: string) =>
      hashToFraction(`${worker.user.fullName} ${day.valueOf()} ${purpose}`);
    const arrivedAt = Math.round(
      day.valueOf() +
        (GATE_OPENING_HOUR + 1.25 * getFraction('arrival')) * HOUR_MS,
    );
    const departedAt = Math.round(
      arrivedAt + (6.5 + 2.5 * getFraction('duration')) * HOUR_MS,
    );
    const isPresent =
      getFraction('presence') < (ATTENDANCE_RATES[day.day()] ?? 0);
    if (isPresent && departedAt + MIN_REST_MS < currentArrival) {
      await createPastAttendance(
        context,
        worker,
        { arrivedAt, departedAt },
        getFraction('outcome'),
      );
    }
  }
  if (worker.minutesOnSite) {
    await signInAt(context, worker, currentArrival);
  }
}

/** In the morning, a usual shift so far is scaled down so that it began after the gate opened. */
function getCurrentArrival(
  { now, timeZone }: SampleContext,
  { minutesOnSite = 0 }: InductedWorker,
): number {
  const durationMs = minutesOnSite * MINUTE_MS;
  const gateOpenMs =
    now -
    moment
      .tz(now, timeZone)
      .startOf('day')
      .add(GATE_OPENING_HOUR, 'hours')
      .valueOf();
  const isScaled =
    gateOpenMs > 0 && Math.max(gateOpenMs, durationMs) < USUAL_SHIFT_MS;
  return Math.round(
    now - (isScaled ? (durationMs * gateOpenMs) / USUAL_SHIFT_MS : durationMs),
  );
}

/** A low `outcomeFraction` is a forgotten sign-off. The manager corrects half of those. */
async function createPastAttendance(
  context: SampleContext,
  worker: InductedWorker,
  { arrivedAt, departedAt }: { arrivedAt: number; departedAt: number },
  outcomeFraction: number,
): Promise<void> {
  const attendance = await signInAt(context, worker, arrivedAt);
  if (outcomeFraction >= FORGOTTEN_SIGN_OFF_RATE) {
    await setServerTime(context.backend, departedAt);
    await signOffSite(worker.user, attendance.id, { now: departedAt });
  } else if (outcomeFraction >= FORGOTTEN_SIGN_OFF_RATE / 2) {
    await setServerTime(context.backend, departedAt + MIN_REST_MS);
    await correctAttendance(context.manager, attendance.id, {
      departedAt: toIsoString(departedAt),
      note: 'Confirmed by phone',
    });
  }
}

async function signInAt(
  { backend }: SampleContext,
  { user, site, reason }: InductedWorker,
  now: number,
) {
  await setServerTime(backend, now);
  return signInToSite(user, site.id, { now, reason });
}

/** A repeatable pseudo-random number from 0 up to 1. */
function hashToFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}
