import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  StatusCard,
  Typography,
} from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { formatContact, type ContactKind } from '../../services/auth/contacts';
import { useIsSmsAvailable } from '../../services/auth/loginHooks';
import { getContact } from '../../services/profile/contactVerification';
import { useProfile } from '../../services/profile/profileHooks';
import { joinDetails } from '../../utils/text';

export function ProfileSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { fullName, trade, company } = useProfile();
  return (
    <>
      <StatusCard>
        <Row gap="md">
          <Avatar name={fullName} tone="primary" />
          <Column fills>
            <Typography variant="heading" color="textInverse">
              {fullName}
            </Typography>
            <Typography variant="secondary" color="textInverseSecondary">
              {joinDetails(trade, company)}
            </Typography>
          </Column>
        </Row>
        <Button
          variant="inverseSecondary"
          size="medium"
          icon={Pencil}
          label={t('settings.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </StatusCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon={WalletCards} tone="success" />}
          title={t('settings.myCards')}
          subtitle={t('settings.myCardsHint')}
          onPress={() => navigation.navigate('SavedCards')}
        />
        <ContactRow kind="mobile" />
        <ContactRow kind="email" />
      </ListCard>
    </>
  );
}

function ContactRow({ kind }: { kind: ContactKind }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { value, isVerified } = getContact(useProfile(), kind);
  const isSmsAvailable = useIsSmsAvailable();
  const canVerify = kind === 'email' || isSmsAvailable;
  return (
    <ListRow
      leading={<IconTile icon={kind === 'mobile' ? Smartphone : Mail} />}
      title={t(`auth.${kind}`)}
      subtitle={value ? formatContact(value) : t('settings.contact.notAdded')}
      badge={
        canVerify &&
        value !== null &&
        !isVerified && (
          <Badge tone="warning" label={t('settings.contact.notVerified')} />
        )
      }
      onPress={() =>
        canVerify
          ? navigation.navigate('ChangeContact', { kind })
          : navigation.navigate('EditProfile')
      }
    />
  );
}
