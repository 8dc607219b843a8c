import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Banner,
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  SwitchRow,
} from '../../components';
import { useDevice } from '../../device';
import { useStackNavigation } from '../../navigation/routes';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { useStoreSelector } from '../../redux/store';
import { PendingUploadsBanner } from './PendingUploadsBanner';
import { StorageRow } from './StorageRow';
import { useUnsentCounts } from './useUnsentCounts';

export function PhoneSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useDispatch();
  const { links, notifications } = useDevice();
  const { outboxCount, totalCount } = useUnsentCounts();
  const hasOnlyUploads = outboxCount === 0 && totalCount > 0;
  const isReminderEnabled = useStoreSelector(
    state => state.preferences.isSignOffReminderEnabled,
  );
  const [areNotificationsBlocked, setAreNotificationsBlocked] = useState(false);

  async function setReminderEnabled(isEnabled: boolean) {
    dispatch(preferencesChanged({ isSignOffReminderEnabled: isEnabled }));
    setAreNotificationsBlocked(
      isEnabled && !(await notifications.requestPermission()),
    );
  }

  return (
    <>
      <SectionTitle title={t('settings.sections.phone')} />
      {areNotificationsBlocked && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('settings.reminder.blocked')}
          action={{
            label: t('settings.reminder.openSettings'),
            onPress: () => links.openAppSettings(),
          }}
        />
      )}
      <PendingUploadsBanner />
      <ListCard>
        <SwitchRow
          leading={<IconTile icon={BellRing} tone="warning" />}
          title={t('settings.reminder.title')}
          subtitle={t('settings.reminder.hint')}
          isOn={isReminderEnabled}
          onChange={setReminderEnabled}
        />
        {!hasOnlyUploads && (
          <ListRow
            leading={<IconTile icon={CloudUpload} tone="info" />}
            title={t('settings.unsent.title')}
            subtitle={
              outboxCount > 0
                ? t('settings.unsent.count', { count: outboxCount })
                : t('settings.unsent.none')
            }
            onPress={() => navigation.navigate('UnsentItems')}
          />
        )}
        <StorageRow />
      </ListCard>
    </>
  );
}
