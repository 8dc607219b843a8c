import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { uploadsKey } from '../../services/documents/uploads/uploadQueue';
import { useSession } from '../../services/session/SessionContext';
import { useStoredValue } from '../../services/storage/useStoredValue';

/** Leads to the site of the oldest queued document upload. Unsent items lists the outbox only. */
export function PendingUploadsBanner() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const uploads = useStoredValue(useSession().durableStore, uploadsKey);
  const siteId = uploads[0]?.siteId;
  if (!siteId) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={CloudUpload}
      message={t('settings.unsent.uploads', { count: uploads.length })}
      action={{
        label: t('settings.unsent.viewUploads'),
        onPress: () => navigation.navigate('DocumentManager', { siteId }),
      }}
    />
  );
}
