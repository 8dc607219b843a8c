import type { Schemas } from '../../src/services/api/types';
import { addDays, MINUTE_MS, toCalendarDate } from '../../src/utils/time';
import { createUser, type ApiUser } from '../actions/accounts';
import { recordDocumentView } from '../actions/documents';
import { completeInduction } from '../actions/inductions';
import { createNotice } from '../actions/notices';
import { createSite, type CreatedSite } from '../actions/sites';
import { setServerTime } from '../backend/control';
import type { BackendUrls } from '../backend/startBackend';
import { uploadSampleDocuments } from '../sampleDocuments';
import { siteRules, type SampleSite, type SampleWorker } from './sampleSites';

const INDUCTION_INTERVAL_MS = 7 * MINUTE_MS;
const DEFAULT_LICENCE_DAYS_LEFT = 420;

export interface SampleContext {
  backend: BackendUrls;
  manager: ApiUser;
  timeZone: string;
  /** When the last induction was completed, six weeks before `now`. */
  openedAt: number;
  now: number;
}

export interface InductedWorker extends SampleWorker {
  user: ApiUser;
  site: CreatedSite;
}

export async function createSampleSite(
  { backend, manager, timeZone, openedAt, now }: SampleContext,
  { details, pinnedNotice, workers }: SampleSite,
): Promise<InductedWorker[]> {
  await setServerTime(backend, openedAt);
  const site = await createSite(manager, { ...details, timeZone });
  await createNotice(manager, site.id, { text: pinnedNotice, pinned: true });
  for (const text of siteRules) {
    await createNotice(manager, site.id, { text });
  }
  const documents = await uploadSampleDocuments(manager, site.id);
  await openDocuments(manager, documents, openedAt);
  const unrevisedDocuments = documents.filter(
    document => document.version === 1,
  );
  await completeInduction(manager, site, { now: openedAt });

  const inductedWorkers = [];
  for (const [index, worker] of workers.entries()) {
    // The clock moves backwards here, because a jump forwards would end a report's lease.
    const inductedAt = openedAt - (index + 1) * INDUCTION_INTERVAL_MS;
    await setServerTime(backend, inductedAt);
    const user = await createUser(backend, worker.profile);
    await completeInduction(user, site, {
      now: inductedAt,
      licenceExpiryDate: addDays(
        toCalendarDate(now, timeZone),
        worker.licenceDaysLeft ?? DEFAULT_LICENCE_DAYS_LEFT,
      ),
    });
    await openDocuments(user, unrevisedDocuments, inductedAt);
    inductedWorkers.push({ ...worker, user, site });
  }
  return inductedWorkers;
}

function openDocuments(
  user: ApiUser,
  documents: Schemas['Document'][],
  now: number,
) {
  return Promise.all(
    documents.map(document => recordDocumentView(user, document, now)),
  );
}
