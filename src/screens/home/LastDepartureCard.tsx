import { useTranslation } from 'react-i18next';
import {
  Column,
  CraneIllustration,
  Row,
  StatusCard,
  Typography,
} from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useNow } from '../../hooks/useNow';
import {
  useOpenAttendance,
  useOwnAttendance,
  useOwnAttendanceQuery,
} from '../../services/attendance/attendanceHooks';
import { formatRecentTime } from '../../utils/time';

const ILLUSTRATION_WIDTH = 112;

/** A worker's status card while they are known to be off site. */
export function LastDepartureCard() {
  const { t } = useTranslation();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const isLoaded = useOwnAttendanceQuery().data !== undefined;
  const isOnSite = useOpenAttendance() !== null;
  const lastAttendance = useOwnAttendance().find(({ isVoided }) => !isVoided);
  if (!isLoaded || isOnSite) {
    return null;
  }
  const departureTime =
    lastAttendance?.departedAt &&
    formatRecentTime(lastAttendance.departedAt, lastAttendance.timeZone, now);
  return (
    <StatusCard>
      <Row gap="md">
        <Column fills>
          <Typography variant="title" color="textInverse">
            {t('home.offSite.title')}
          </Typography>
          <Typography variant="secondary" color="textInverseSecondary">
            {departureTime
              ? t('home.offSite.lastDeparture', { time: departureTime })
              : t('home.offSite.hint')}
          </Typography>
        </Column>
        {!isCompact && (
          <CraneIllustration
            width={ILLUSTRATION_WIDTH}
            lineColor="textInverse"
          />
        )}
      </Row>
    </StatusCard>
  );
}
