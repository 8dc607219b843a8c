import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet } from '../../components';
import type { ConfirmSheetState } from '../../hooks/useConfirmSheet';
import { useOpenAttendance } from '../../services/attendance/attendanceHooks';
import { useUnsentCounts } from './useUnsentCounts';

export function LogOutSheet(sheetProps: ConfirmSheetState) {
  const { t } = useTranslation();
  const unsentCount = useUnsentCounts().totalCount;
  const isOnSite = useOpenAttendance() !== null;
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('settings.logOut.title')}
      message={t('settings.logOut.message')}
      confirmLabel={t('settings.logOut.action')}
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
