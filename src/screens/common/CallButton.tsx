import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useDevice } from '../../device';

export function CallButton({ name, mobile }: { name: string; mobile: string }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <IconButton
      icon={Phone}
      accessibilityLabel={t('common.callPerson', { name })}
      onPress={() => links.openDialer(mobile)}
    />
  );
}
