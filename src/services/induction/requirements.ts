import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { getCardTypeKey, type LicenceType } from '../cards/cardTypes';
import type { UserServices } from '../session/UserServices';
import { getSiteKey } from '../sites/siteQueries';

/** What a site has asked for since the user's induction. */
export type Requirements = Schemas['OutstandingRequirements'];

export type Acknowledgement = Omit<
  Schemas['CreateAcknowledgementRequest'],
  'sentAt'
>;

export function buildRequirementsQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'outstandingRequirements'],
    queryFn: () =>
      api.get('/sites/{siteId}/outstanding-requirements', { path: { siteId } }),
  });
}

export function removeAcknowledged(
  requirements: Requirements,
  { documentVersionId, revisionNumber }: Acknowledgement,
): Requirements {
  const coversNotices =
    documentVersionId === null && revisionNumber >= requirements.revisionNumber;
  return {
    ...requirements,
    notices: coversNotices ? [] : requirements.notices,
    documents: requirements.documents.filter(
      document => document.versionId !== documentVersionId,
    ),
  };
}

export function removeSubmittedLicence(
  requirements: Requirements,
  submittedType: LicenceType,
): Requirements {
  return {
    ...requirements,
    licenceTypes: requirements.licenceTypes.filter(
      licenceType =>
        getCardTypeKey(licenceType) !== getCardTypeKey(submittedType),
    ),
  };
}

export async function updateCachedRequirements(
  { api, queryClient }: UserServices,
  siteId: string,
  update: (requirements: Requirements) => Requirements,
): Promise<void> {
  const { queryKey } = buildRequirementsQuery(api, siteId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    requirements => requirements && update(requirements),
  );
  queryClient.invalidateQueries({ queryKey });
}
