import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/routes';
import { useAcknowledgeOpenedDocuments } from '../../../services/induction/useAcknowledgeOpenedDocuments';
import { useRequirementsQuery } from '../../../services/induction/useRequirementsQuery';
import type { Site } from '../../../services/sites/siteQueries';
import { useOpenRevisionDocument } from '../useOpenRevisionDocument';

interface SiteUpdate {
  id: string;
  icon: LucideIcon;
  message: string;
  action: { label: string; onPress(): void };
}

/** Lists the site's outstanding requirements, each with the action that meets it. */
export function useSiteUpdates(site: Site): SiteUpdate[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const siteId = site.id;
  const openDocument = useOpenRevisionDocument(siteId);
  const requirements = useRequirementsQuery(siteId).data;
  useAcknowledgeOpenedDocuments(site, requirements);
  const {
    documents = [],
    notices = [],
    licenceTypes = [],
  } = requirements ?? {};

  const documentUpdates = documents.map(document => ({
    id: document.versionId,
    icon: FileText,
    message: t(
      document.versionNumber > 1
        ? 'induction.updates.newVersion'
        : 'induction.updates.nowRequired',
      { title: document.title },
    ),
    action: {
      label: t('induction.updates.open'),
      onPress: () => openDocument(document),
    },
  }));
  const noticesUpdate = {
    id: 'notices',
    icon: Megaphone,
    message: t('induction.updates.noticeCount', { count: notices.length }),
    action: {
      label: t('induction.updates.read'),
      onPress: () => navigation.navigate('ChangedNotices', { siteId }),
    },
  };
  const licenceUpdates = licenceTypes.map(licenceType => ({
    id: `licence:${licenceType}`,
    icon: IdCard,
    message: t('induction.updates.nowRequired', { title: licenceType }),
    action: {
      label: t('induction.updates.add'),
      onPress: () =>
        navigation.navigate('RequiredLicence', { siteId, licenceType }),
    },
  }));
  return [
    ...documentUpdates,
    ...(notices.length > 0 ? [noticesUpdate] : []),
    ...licenceUpdates,
  ];
}
