import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { formatContact } from '../../services/auth/contacts';
import { getContact } from '../../services/profile/contactVerification';
import { useProfile } from '../../services/profile/profileHooks';
import { ContactField } from '../auth/ContactField';
import { useContactForm } from '../auth/useContactForm';

export function ChangeContactScreen({
  navigation,
  route,
}: ScreenProps<'ChangeContact'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const profile = useProfile();
  const { value, isVerified } = getContact(profile, kind);
  const form = useContactForm(
    kind,
    contact =>
      navigation.navigate('ContactCode', { contact, returnRoute: 'Settings' }),
    isVerified ? undefined : profile,
  );
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.sendCode')}
          isLoading={form.isSending}
          onPress={form.submit}
        />
      }
    >
      <Column gap="xxl">
        {value && isVerified ? (
          <PageTitle
            title={t(`settings.contact.${kind}.change`)}
            description={t('settings.contact.changeDescription', {
              contact: formatContact(value),
            })}
          />
        ) : (
          <PageTitle
            title={t(`settings.contact.${kind}.${value ? 'verify' : 'add'}`)}
            description={t('settings.contact.verifyDescription')}
          />
        )}
        <ContactField form={form} hint={t('settings.contact.hint')} />
      </Column>
    </Screen>
  );
}
