import type { Schemas } from '../../src/services/api/types';
import { createRecordId } from '../../src/utils/ids';
import type { ApiUser } from './accounts';

export function sendReminder(
  manager: ApiUser,
  attendanceId: string,
): Promise<Schemas['SmsRequest']> {
  return manager.api.post('/attendance/{attendanceId}/sms', {
    path: { attendanceId },
    body: { id: createRecordId() },
  });
}
