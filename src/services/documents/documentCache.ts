import type { UserServices } from '../session/UserServices';
import { buildSitesQuery, getSiteKey } from '../sites/siteQueries';
import { buildDocumentsQuery, type SiteDocument } from './documentQueries';
import { sortByTitle } from './documentTitles';

export function storeDocument(
  services: UserServices,
  document: SiteDocument,
): void {
  updateDocuments(services, document.siteId, documents =>
    sortByTitle([
      ...documents.filter(({ id }) => id !== document.id),
      document,
    ]),
  );
}

export function evictDocument(
  services: UserServices,
  document: SiteDocument,
): void {
  updateDocuments(services, document.siteId, documents =>
    documents.filter(({ id }) => id !== document.id),
  );
}

function updateDocuments(
  { api, queryClient }: UserServices,
  siteId: string,
  getNextDocuments: (documents: SiteDocument[]) => SiteDocument[],
): void {
  const { queryKey } = buildDocumentsQuery(api, siteId);
  // Screens show `dataUpdatedAt` as the time at which the whole list was last checked.
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData(
    queryKey,
    documents => documents && getNextDocuments(documents),
    { updatedAt },
  );
  // A change to a safety document also changes the site's revision.
  queryClient.invalidateQueries({ queryKey: getSiteKey(siteId) });
  queryClient.invalidateQueries({ queryKey: buildSitesQuery(api).queryKey });
}
