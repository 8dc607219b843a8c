import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { describeErrorBody } from '../../services/api/describeError';
import type { ErrorBody } from '../../services/api/errors';

export function UnsentRollCallBanner({
  refusal,
}: {
  refusal: ErrorBody | null;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (!refusal) {
    return (
      <Banner
        tone="info"
        icon={CloudUpload}
        message={t('rollCalls.detail.waiting')}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={t('rollCalls.detail.refused', {
        reason: describeErrorBody(refusal),
      })}
      action={{
        label: t('rollCalls.detail.review'),
        onPress: () => navigation.navigate('UnsentItems'),
      }}
    />
  );
}
