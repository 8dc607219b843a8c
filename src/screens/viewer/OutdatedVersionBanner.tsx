import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { formatVersionName } from '../../services/documents/documentTitles';
import { useViewer } from './ViewerContext';

/** Warns that the viewed version is deleted or superseded. It renders nothing for a current one. */
export function OutdatedVersionBanner() {
  const { t } = useTranslation();
  const { isDeleted, version, currentVersion, openVersion } = useViewer();
  if (isDeleted) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('viewer.removed.banner')}
      />
    );
  }
  if (version.versionId === currentVersion.versionId) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('viewer.superseded')}
      action={{
        label: t('viewer.openVersion', {
          name: formatVersionName(currentVersion),
        }),
        onPress: () => openVersion(currentVersion),
      }}
    />
  );
}
