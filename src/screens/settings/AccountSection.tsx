import LogOut from 'lucide-react-native/icons/log-out';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, SectionTitle } from '../../components';
import { useConfirmSheet } from '../../hooks/useConfirmSheet';
import { useStackNavigation } from '../../navigation/routes';
import { useSession } from '../../services/session/SessionContext';
import { LogOutSheet } from './LogOutSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const logOutSheet = useConfirmSheet(useSession().logOut);
  return (
    <>
      <SectionTitle title={t('settings.sections.account')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={ShieldUser} />}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          leading={<IconTile icon={LogOut} />}
          title={t('settings.logOut.action')}
          hasChevron={false}
          onPress={logOutSheet.open}
        />
        <ListRow
          leading={<IconTile icon={UserX} tone="danger" />}
          title={t('settings.deletion.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <LogOutSheet {...logOutSheet.sheetProps} />
    </>
  );
}
