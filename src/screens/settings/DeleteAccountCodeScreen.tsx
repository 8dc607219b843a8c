import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteAccount } from '../../services/profile/accountDeletion';
import { OneTimeCodeForm } from '../auth/OneTimeCodeForm';

export function DeleteAccountCodeScreen({
  route,
}: ScreenProps<'DeleteAccountCode'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteAccount = useDeleteAccount(() =>
    showToast(t('settings.deletion.deleted')),
  );
  return (
    <OneTimeCodeForm
      contact={route.params.contact}
      title={t('settings.deletion.title')}
      submitLabel={t('settings.deletion.confirm')}
      isDestructive
      mutation={deleteAccount}
    />
  );
}
