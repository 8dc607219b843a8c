import { toIsoString } from '../../utils/time';
import type { Schemas } from '../api/types';
import { cacheAttendance } from '../attendance/attendanceQueries';
import type { CommandHandler } from '../sync/CommandHandler';
import {
  addBoardEntries,
  buildBoardQuery,
  type BoardEntry,
} from './boardQueries';

/** The payload holds a whole entry, which the board shows until the server has the sign-in. */
const signInAttendee: CommandHandler<{ siteId: string; entry: BoardEntry }> = {
  async send({ siteId, entry }, services) {
    const { api, device, queryClient } = services;
    const { attendanceId: id, reason, arrivedAt } = entry;
    const attendance = await api.post('/attendance', {
      body: {
        id,
        siteId,
        reason,
        arrivedAt,
        attendee: toAttendee(entry),
        sentAt: toIsoString(device.clock.now()),
      },
    });
    const { queryKey } = buildBoardQuery(api, siteId);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      board => board && addBoardEntries(board, [entry]),
    );
    await cacheAttendance(services, attendance);
  },
};

export const attendeeCommandHandlers = { sign_in_attendee: signInAttendee };

function toAttendee({
  userId,
  fullName,
  company,
  mobile,
}: BoardEntry): Schemas['Attendee'] {
  return userId
    ? { kind: 'member', userId }
    : { kind: 'visitor', fullName, company, mobile };
}
