import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, SegmentedControl } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import type { ContactKind } from '../../services/auth/contacts';
import { useIsSmsAvailable } from '../../services/auth/loginHooks';
import { ContactField } from './ContactField';
import { LogInHero } from './LogInHero';
import { useContactForm } from './useContactForm';

export function LogInScreen({ navigation }: ScreenProps<'LogIn'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSmsAvailable = useIsSmsAvailable();
  const [selectedKind, setSelectedKind] = useState<ContactKind>('mobile');
  const kind = isSmsAvailable ? selectedKind : 'email';
  const form = useContactForm(kind, contact =>
    navigation.navigate('LogInCode', { contact }),
  );

  const footer = (
    <>
      {!isOnline && (
        <Banner tone="info" icon={CloudOff} message={t('auth.offline')} />
      )}
      <Button
        label={t('auth.sendCode')}
        isLoading={form.isSending}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <LogInHero />
      {isSmsAvailable && (
        <SegmentedControl
          value={kind}
          onChange={setSelectedKind}
          options={[
            { value: 'mobile', label: t('auth.mobileTab') },
            { value: 'email', label: t('auth.emailTab') },
          ]}
        />
      )}
      <ContactField form={form} hint={t('auth.codeHint')} />
    </Screen>
  );
}
