import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStackNavigation } from '../../navigation/routes';
import {
  countChanges,
  groupUnsentRecords,
} from '../../services/sync/unsentRecords';
import { useDelayedOutboxItems } from '../../services/sync/useDelayedOutboxItems';

export function UnsentItemsBanner() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const records = groupUnsentRecords(useDelayedOutboxItems());
  if (records.length === 0) {
    return null;
  }

  const action = {
    label: t('sync.banner.view'),
    onPress: () => navigation.navigate('UnsentItems'),
  };
  const refusedCount = countChanges(records.filter(record => record.refusal));
  return refusedCount > 0 ? (
    <Banner
      tone="danger"
      icon={CloudAlert}
      message={t('sync.banner.refused', { count: refusedCount })}
      action={action}
    />
  ) : (
    <Banner
      tone="info"
      icon={CloudUpload}
      message={t(isOnline ? 'sync.banner.sending' : 'sync.banner.offline', {
        count: countChanges(records),
      })}
      action={action}
    />
  );
}
