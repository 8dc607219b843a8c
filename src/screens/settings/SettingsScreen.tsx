import { useTranslation } from 'react-i18next';
import {
  Row,
  Screen,
  ScreenHeader,
  TallyMark,
  Typography,
} from '../../components';
import { useDevice } from '../../device';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { PhoneSection } from './PhoneSection';
import { ProfileSection } from './ProfileSection';
import { ReportAddressSection } from './ReportAddressSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useDevice().config;
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileSection />
      <ReportAddressSection />
      <AppearanceSection />
      <PhoneSection />
      <AccountSection />
      <Row gap="sm" justify="center">
        <TallyMark size={20} />
        <Typography variant="secondary" color="textSecondary">
          {t('settings.version', { version: appVersion })}
        </Typography>
      </Row>
    </Screen>
  );
}
