import { toIsoString } from '../../utils/time';
import type { CommandHandler } from '../sync/CommandHandler';
import { cacheAttendance, type Attendance } from './attendanceQueries';

interface SignOffPayload {
  id: string;
  attendanceId: string;
  departedAt: string;
}

/** The payload is the whole record, which screens show until the server has it. */
const signIn: CommandHandler<Attendance> = {
  async send({ id, siteId, reason, arrivedAt }, services) {
    const sentAt = toIsoString(services.device.clock.now());
    const attendance = await services.api.post('/attendance', {
      body: { id, siteId, reason, arrivedAt, sentAt },
    });
    await cacheAttendance(services, attendance);
  },
};

const signOff: CommandHandler<SignOffPayload> = {
  async send({ id, attendanceId, departedAt }, services) {
    const sentAt = toIsoString(services.device.clock.now());
    const attendance = await services.api.patch('/attendance/{attendanceId}', {
      path: { attendanceId },
      body: { id, departedAt, sentAt },
    });
    await cacheAttendance(services, attendance);
  },
};

export const attendanceCommandHandlers = { sign_in: signIn, sign_off: signOff };
