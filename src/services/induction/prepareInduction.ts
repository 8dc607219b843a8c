import { buildSavedCardsQuery } from '../cards/cardQueries';
import { findCardOfType } from '../cards/cardTypes';
import { saveDocumentFile } from '../documents/documentFiles';
import { buildDocumentsQuery } from '../documents/documentQueries';
import { cacheImage } from '../media/imageCache';
import type { UserServices } from '../session/UserServices';
import { buildRevisionQuery, type Site } from '../sites/siteQueries';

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

  // One at a time, and the server lists required ones first, in case the connection is lost.
  async function saveDocuments() {
    for (const document of revision.safetyDocuments) {
      await saveDocumentFile(services, site.id, document);
    }
  }
  await Promise.all([
    saveDocuments(),
    ...prefilledCards.map(card => cacheImage(services, card.photoMediaId)),
  ]);
}
