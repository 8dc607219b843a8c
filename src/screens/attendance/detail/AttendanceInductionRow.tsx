import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { AttendanceDetail } from '../../../services/attendance/attendanceQueries';
import { joinDetails } from '../../../utils/text';
import { formatDate, toCalendarDate } from '../../../utils/time';

export function AttendanceInductionRow({
  detail: { attendance, induction },
}: {
  detail: AttendanceDetail;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { siteId, timeZone, inductionState } = attendance;
  if (inductionState === 'not_inducted') {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon={ShieldOff} tone="warning" />}
          title={t('attendance.detail.notInducted')}
          subtitle={t('attendance.detail.notInductedDetail')}
        />
      </ListCard>
    );
  }
  return (
    induction && (
      <ListCard>
        <ListRow
          leading={<IconTile icon={ShieldCheck} tone="success" />}
          title={t('attendance.detail.inducted', {
            date: formatDate(toCalendarDate(induction.completedAt, timeZone)),
          })}
          subtitle={joinDetails(
            t('attendance.detail.cards', { count: induction.licenceCount }),
            inductionState === 'pending_upload' &&
              t('attendance.detail.pendingUpload'),
          )}
          onPress={() =>
            navigation.navigate('InductionDetail', {
              siteId,
              inductionId: induction.id,
            })
          }
        />
      </ListCard>
    )
  );
}
