import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import type { Schemas } from '../../services/api/types';
import { useIsVersionOpened } from '../../services/documents/documentViews';
import { acknowledgeDocument } from '../../services/induction/acknowledgements';
import { useRequirementsQuery } from '../../services/induction/useRequirementsQuery';
import { useSession } from '../../services/session/SessionContext';
import type { Site } from '../../services/sites/siteQueries';

/** Lists what the site has required since the user's induction. It never blocks a sign-in. */
export function SiteUpdatesPrompt({ site }: { site: Site }) {
  const { inductionId, isBlocked } = site.membership;
  const canHaveUpdates =
    inductionId !== null && !isBlocked && site.status === 'active';
  return canHaveUpdates ? <RequirementList site={site} /> : null;
}

function RequirementList({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const siteId = site.id;
  const requirements = useRequirementsQuery(siteId).data;
  if (!requirements) {
    return null;
  }
  const { revisionNumber, documents, notices, licenceTypes } = requirements;
  if (documents.length + notices.length + licenceTypes.length === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={t('induction.updates.title')}
        titleColor="warning"
        subtitle={t('induction.updates.description')}
      />
      {documents.map(document => (
        <RequiredDocumentRow
          key={document.versionId}
          site={site}
          revisionNumber={revisionNumber}
          document={document}
        />
      ))}
      {notices.length > 0 && (
        <ListRow
          leading={<IconTile icon={Megaphone} tone="warning" />}
          title={t('induction.updates.notices')}
          subtitle={t('induction.updates.noticeCount', {
            count: notices.length,
          })}
          onPress={() => navigation.navigate('ChangedNotices', { siteId })}
        />
      )}
      {licenceTypes.map(licenceType => (
        <ListRow
          key={licenceType}
          leading={<IconTile icon={IdCard} tone="warning" />}
          title={licenceType}
          subtitle={t('induction.updates.newLicence')}
          onPress={() =>
            navigation.navigate('RequiredLicence', { siteId, licenceType })
          }
        />
      ))}
    </ListCard>
  );
}

interface RequiredDocumentRowProps {
  site: Site;
  revisionNumber: number;
  document: Schemas['RevisionDocument'];
}

/** Opens the document, and records the acknowledgement once its version has rendered. */
function RequiredDocumentRow({
  site,
  revisionNumber,
  document,
}: RequiredDocumentRowProps) {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useStackNavigation();
  const { id: documentId, versionId, versionNumber, title } = document;
  const isOpened = useIsVersionOpened(site.id)(versionId);

  const handleOpened = useEffectEvent(() =>
    acknowledgeDocument(session, site, revisionNumber, document),
  );
  useEffect(() => {
    if (isOpened) {
      handleOpened();
    }
  }, [isOpened]);

  return (
    <ListRow
      leading={<IconTile icon={FileText} tone="warning" />}
      title={title}
      subtitle={t(
        versionNumber > 1
          ? 'induction.updates.newVersion'
          : 'induction.updates.newDocument',
      )}
      onPress={() =>
        navigation.navigate('DocumentViewer', {
          siteId: site.id,
          documentId,
          versionId,
        })
      }
    />
  );
}
