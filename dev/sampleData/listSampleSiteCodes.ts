import { createApiClient } from '../../src/services/api/client';
import { createLogin } from '../backend/control';
import type { BackendUrls } from '../backend/startBackend';
import { testLogins } from '../testLogins';

/** The name and current code of each site that the sample manager manages. */
export async function listSampleSiteCodes(backend: BackendUrls) {
  const { tokens } = await createLogin(backend, testLogins.manager.mobile);
  const api = createApiClient(backend.apiUrl, send =>
    send({ Authorization: `Bearer ${tokens.accessToken}` }),
  );
  const sites = await api.get('/sites');
  return sites.flatMap(({ name, settings }) =>
    settings ? { name, code: settings.code } : [],
  );
}
