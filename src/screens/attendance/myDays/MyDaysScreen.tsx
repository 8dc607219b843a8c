import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ListCard,
  PageTitle,
  Row,
  Screen,
  SkeletonBlock,
  SkeletonList,
} from '../../../components';
import type { WeekSummary } from '../../../services/attendance/weekSummary';
import { sizes } from '../../../themes';
import { QueryContent } from '../../common/QueryContent';
import { UnsentItemsBanner } from '../../sync/UnsentItemsBanner';
import { DayRow } from './DayRow';
import { TimesheetButton } from './TimesheetButton';
import { useWeekSummary } from './useWeekSummary';
import { WeekCard } from './WeekCard';

const WEEK_CARD_HEIGHT = 208;

export function MyDaysScreen() {
  const { t } = useTranslation();
  const week = useWeekSummary();
  const skeleton = (
    <>
      {!week.hasRecords && <SkeletonBlock height={WEEK_CARD_HEIGHT} />}
      <SkeletonList />
    </>
  );
  return (
    <Screen isTab onRefresh={week.query.refetch}>
      <Row justify="space-between" style={styles.titleRow}>
        <PageTitle title={t('attendance.myDays.title')} />
        {week.hasRecords && <TimesheetButton endDate={week.summary.endDate} />}
      </Row>
      {week.hasRecords && <WeekCard week={week} />}
      <UnsentItemsBanner />
      <QueryContent
        query={week.query}
        errorTitle={t('attendance.myDays.loadFailed')}
        skeleton={skeleton}
        showsDataAge={week.query.dataUpdatedAt > 0}
      >
        {summary =>
          week.hasRecords ? (
            <DayList summary={summary} />
          ) : (
            <EmptyState
              title={t('attendance.myDays.empty.title')}
              message={t('attendance.myDays.empty.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function DayList({
  summary: { records, startDate },
}: {
  summary: WeekSummary;
}) {
  const { t } = useTranslation();
  if (records.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        tone="neutral"
        title={t('attendance.myDays.emptyWeek.title')}
        message={t('attendance.myDays.emptyWeek.message')}
      />
    );
  }
  return (
    <ListCard>
      {records.map(record => (
        <DayRow key={record.id} attendance={record} weekStartDate={startDate} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.button },
});
