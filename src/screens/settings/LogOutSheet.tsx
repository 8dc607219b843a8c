import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet } from '../../components';
import { useOpenAttendance } from '../../services/attendance/attendanceHooks';
import { useSession } from '../../services/session/SessionContext';
import { useUnsentCount } from './useUnsentCount';

export function LogOutSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { logOut } = useSession();
  const unsentCount = useUnsentCount();
  const isOnSite = useOpenAttendance() !== null;
  const isConfirmed = useRef(false);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      title={t('settings.logOut.title')}
      message={t('settings.logOut.message')}
      confirmLabel={t('settings.logOut.action')}
      onConfirm={() => {
        isConfirmed.current = true;
        onClose();
      }}
      onClosed={() => isConfirmed.current && logOut()}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          message={t('settings.logOut.unsent', { count: unsentCount })}
        />
      )}
      {isOnSite && (
        <Banner
          tone="info"
          icon={HardHat}
          message={t('settings.logOut.onSite')}
        />
      )}
    </ConfirmSheet>
  );
}
