import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button, FooterHint } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStackNavigation } from '../../../navigation/routes';
import type { Attendance } from '../../../services/attendance/attendanceQueries';
import { useSession } from '../../../services/session/SessionContext';

interface AttendanceActionsProps {
  attendance: Attendance;
  canManage: boolean;
  onSignOff(): void;
}

export function AttendanceActions({
  attendance,
  canManage,
  onSignOff,
}: AttendanceActionsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const isOwn = attendance.userId === useSession().userId;
  const openCorrection = () =>
    navigation.navigate('AttendanceCorrection', {
      attendanceId: attendance.id,
    });
  return (
    <>
      {canManage && !isOnline && (
        <FooterHint text={t('attendance.detail.needsSignal')} />
      )}
      {attendance.status === 'on_site' && (
        <Button
          label={t(
            isOwn
              ? 'attendance.signOff.title'
              : 'attendance.detail.signOffOther',
          )}
          onPress={onSignOff}
        />
      )}
      {attendance.status === 'auto_closed' && (
        <Button
          label={t('attendance.addLeavingTime')}
          onPress={isOwn ? onSignOff : openCorrection}
        />
      )}
      {canManage && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('attendance.correction.action')}
          onPress={openCorrection}
        />
      )}
    </>
  );
}
