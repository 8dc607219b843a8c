import { buildSavedCardsQuery } from '../cards/cardQueries';
import { findCardOfType } from '../cards/cardTypes';
import { saveDocumentFile } from '../documents/documentFiles';
import {
  buildDocumentsQuery,
  buildVersionsQuery,
} from '../documents/documentQueries';
import { cacheImage } from '../media/imageCache';
import type { UserServices } from '../session/UserServices';
import {
  buildRevisionQuery,
  type Site,
  type SiteRevision,
} from '../sites/siteQueries';
import { getPreparedRevisionKey } from './inductionDrafts';

/** Downloads all that the site's induction needs, so that it can be finished offline. */
export async function prepareInduction(
  services: UserServices,
  site: Site,
): Promise<void> {
  const { api, queryClient } = services;
  const [revision, savedCards] = await Promise.all([
    queryClient.fetchQuery(buildRevisionQuery(api, site.id)),
    queryClient.fetchQuery(buildSavedCardsQuery(api)),
    queryClient.fetchQuery(buildDocumentsQuery(api, site.id)),
  ]);
  const prefilledCards = [null, ...revision.requiredLicenceTypes].flatMap(
    licenceType => findCardOfType(savedCards, licenceType) ?? [],
  );
  await Promise.all([
    saveRevision(services, site.id, revision),
    ...prefilledCards.map(card => cacheImage(services, card.photoMediaId)),
  ]);
}

async function saveRevision(
  services: UserServices,
  siteId: string,
  revision: SiteRevision,
): Promise<void> {
  const { api, cacheStore, queryClient } = services;
  // One at a time, and the server lists required ones first, in case the connection is lost.
  for (const document of revision.safetyDocuments) {
    const { id: documentId, versionNumber: version } = document;
    await Promise.all([
      saveDocumentFile(services, { ...document, siteId, documentId, version }),
      // The viewer reads this list once the document has been superseded or deleted.
      queryClient.fetchQuery(buildVersionsQuery(api, siteId, documentId)),
    ]);
  }
  cacheStore.set(getPreparedRevisionKey(siteId), revision);
}
