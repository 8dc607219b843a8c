import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useLogIn } from '../../services/auth/loginHooks';
import { OneTimeCodeForm } from './OneTimeCodeForm';

export function LogInCodeScreen({ route }: ScreenProps<'LogInCode'>) {
  const { t } = useTranslation();
  return (
    <OneTimeCodeForm
      contact={route.params.contact}
      submitLabel={t('auth.code.submit')}
      mutation={useLogIn()}
    />
  );
}
