import { useTranslation } from 'react-i18next';
import {
  Screen,
  ScreenHeader,
  SkeletonBlock,
  SkeletonList,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ScreenProps } from '../../../navigation/routes';
import { isRefusal } from '../../../services/api/errors';
import { useOwnAttendance } from '../../../services/attendance/attendanceHooks';
import { getArrivalDate } from '../../../services/attendance/attendanceTimes';
import { useAttendanceDetailQuery } from '../../../services/attendance/detailHooks';
import { formatDate } from '../../../utils/time';
import { QueryContent } from '../../common/QueryContent';
import { SignOffSheet } from '../SignOffSheet';
import { UnsentChangeBanner } from '../UnsentSignInBanner';
import { AttendanceActions } from './AttendanceActions';
import { AttendanceInductionRow } from './AttendanceInductionRow';
import { AttendanceSummaryCard } from './AttendanceSummaryCard';
import { AttendanceTimeline } from './AttendanceTimeline';
import { AttendanceWarnings } from './AttendanceWarnings';
import { VoidAttendanceButton } from './VoidAttendanceButton';

const SUMMARY_CARD_HEIGHT = 180;

export function AttendanceDetailScreen({
  route,
}: ScreenProps<'AttendanceDetail'>) {
  const { t } = useTranslation();
  const { attendanceId } = route.params;
  const query = useAttendanceDetailQuery(attendanceId);
  const detail = isRefusal(query.error) ? undefined : query.data;
  const ownRecord = useOwnAttendance().find(({ id }) => id === attendanceId);
  const unsentChange = ownRecord?.unsentChange;
  const attendance = unsentChange
    ? ownRecord
    : (detail?.attendance ?? ownRecord);
  const canManage = detail?.canManage ?? false;
  const hasActions =
    attendance &&
    !attendance.isVoided &&
    (canManage || attendance.departedAt === null);
  const signOffSheet = useDisclosure();

  const skeleton = (
    <>
      {!attendance && <SkeletonBlock height={SUMMARY_CARD_HEIGHT} />}
      <SkeletonList rowCount={3} />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('attendance.detail.title')}
          subtitle={
            attendance && formatDate(getArrivalDate(attendance), 'weekdayFull')
          }
        />
      }
      footer={
        hasActions && (
          <AttendanceActions
            attendance={attendance}
            canManage={canManage}
            onSignOff={signOffSheet.open}
          />
        )
      }
      onRefresh={query.refetch}
    >
      {attendance && (
        <AttendanceSummaryCard
          attendance={attendance}
          mobile={detail?.mobile}
        />
      )}
      <UnsentChangeBanner change={unsentChange} />
      {unsentChange !== 'sign_in' && (
        <QueryContent
          query={query}
          errorTitle={t(
            attendance
              ? 'attendance.detail.timelineLoadFailed'
              : 'attendance.detail.loadFailed',
          )}
          timeZone={attendance?.timeZone}
          skeleton={skeleton}
        >
          {loadedDetail => (
            <>
              <AttendanceWarnings detail={loadedDetail} />
              <AttendanceInductionRow detail={loadedDetail} />
              <AttendanceTimeline detail={loadedDetail} />
              {canManage && (
                <VoidAttendanceButton attendance={loadedDetail.attendance} />
              )}
            </>
          )}
        </QueryContent>
      )}
      <SignOffSheet
        attendance={signOffSheet.isOpen && attendance ? attendance : null}
        onClose={signOffSheet.close}
      />
    </Screen>
  );
}
