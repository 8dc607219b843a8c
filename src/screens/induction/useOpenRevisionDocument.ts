import { useStackNavigation } from '../../navigation/routes';
import type { Schemas } from '../../services/api/types';

/** Opens a safety document at the version that a site revision names. */
export function useOpenRevisionDocument(siteId: string) {
  const navigation = useStackNavigation();
  return ({ id, versionId, title }: Schemas['RevisionDocument']) =>
    navigation.navigate('DocumentViewer', {
      siteId,
      documentId: id,
      versionId,
      titleInRevision: title,
    });
}
