import type { Schemas } from '../../src/services/api/types';
import { createRecordId } from '../../src/utils/ids';
import type { ApiUser } from './accounts';

export function createNotice(
  manager: ApiUser,
  siteId: string,
  { text, pinned = false }: { text: string; pinned?: boolean },
): Promise<Schemas['Notice']> {
  return manager.api.post('/sites/{siteId}/notices', {
    path: { siteId },
    body: { id: createRecordId(), text, pinned },
  });
}
