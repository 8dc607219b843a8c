import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, InlineError, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { describeError } from '../../services/api/describeError';
import { formatContact } from '../../services/auth/contacts';
import { useEnsureCodeSent } from '../../services/auth/loginHooks';
import { verificationOfferKey } from '../../services/profile/contactVerification';
import { useSession } from '../../services/session/SessionContext';

export function VerificationOfferScreen({
  navigation,
  route,
}: ScreenProps<'VerificationOffer'>) {
  const { t } = useTranslation();
  const { contact } = route.params;
  const { cacheStore } = useSession();
  const sendCode = useEnsureCodeSent();
  const footer = (
    <>
      <InlineError message={describeError(sendCode.error)} />
      <Button
        label={t('auth.sendCode')}
        isLoading={sendCode.isPending}
        onPress={() =>
          sendCode.mutate(contact, {
            onSuccess: () => navigation.navigate('ContactCode', { contact }),
          })
        }
      />
      <Button
        variant="secondary"
        label={t('settings.contact.skip')}
        onPress={() => cacheStore.remove(verificationOfferKey)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={KeyRound}
        title={t('settings.contact.offerTitle')}
        message={t('settings.contact.offerMessage', {
          contact: formatContact(contact),
        })}
      />
    </Screen>
  );
}
