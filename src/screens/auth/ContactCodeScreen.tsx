import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { formatContact } from '../../services/auth/contacts';
import { useVerifyContact } from '../../services/profile/contactVerification';
import { OneTimeCodeForm } from './OneTimeCodeForm';

export function ContactCodeScreen({
  navigation,
  route,
}: ScreenProps<'ContactCode'>) {
  const { t } = useTranslation();
  const { contact, returnRoute } = route.params;
  const showToast = useShowToast();
  const verifyContact = useVerifyContact(() => {
    showToast(
      t('settings.contact.verified', { contact: formatContact(contact) }),
    );
    // After Profile setup, the navigator itself replaces this screen with Home.
    if (returnRoute) {
      navigation.popTo(returnRoute);
    }
  });
  return (
    <OneTimeCodeForm
      contact={contact}
      submitLabel={t('settings.contact.verify')}
      mutation={verifyContact}
    />
  );
}
