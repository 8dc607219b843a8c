import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Signature from 'lucide-react-native/icons/signature';
import User from 'lucide-react-native/icons/user';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components';

const TOPICS = [
  { name: 'profile', icon: User, tone: 'neutral' },
  { name: 'cards', icon: WalletCards, tone: 'neutral' },
  { name: 'inductions', icon: Signature, tone: 'info' },
  { name: 'attendance', icon: CalendarDays, tone: 'info' },
  { name: 'documents', icon: FileText, tone: 'info' },
  { name: 'location', icon: MapPinOff, tone: 'success' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <ListCard>
        {TOPICS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`settings.privacy.${name}.title`)}
            subtitle={t(`settings.privacy.${name}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
