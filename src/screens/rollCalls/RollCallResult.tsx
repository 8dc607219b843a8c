import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  CardList,
  Column,
  StatusCard,
  Typography,
} from '../../components';
import type {
  RollCall,
  RollCallSummary,
} from '../../services/rollCalls/rollCallQueries';
import { describeResult } from '../../services/rollCalls/rollCallText';
import { spacing } from '../../themes';
import {
  formatDateTime,
  formatRecentTime,
  toMilliseconds,
} from '../../utils/time';
import { PersonResultRow } from './PersonResultRow';

/** `children` is shown between the summary and the people. */
export function RollCallResult({
  rollCall: { summary, people },
  timeZone,
  children,
}: PropsWithChildren<{ rollCall: RollCall; timeZone: string }>) {
  const { t } = useTranslation();
  return (
    <CardList
      items={people}
      renderRow={person => <PersonResultRow person={person} />}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <SummaryCard summary={summary} timeZone={timeZone} />
          {children}
          {summary.hasClockWarning && (
            <Banner
              tone="warning"
              icon={ClockAlert}
              message={t('rollCalls.detail.clockWarning')}
            />
          )}
          {summary.isReceivedLate && (
            <Banner
              tone="warning"
              icon={ClockAlert}
              message={t('rollCalls.detail.receivedLate')}
            />
          )}
        </Column>
      }
    />
  );
}

function SummaryCard({
  summary,
  timeZone,
}: {
  summary: RollCallSummary;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { takenByName: name, startedAt, finishedAt, listedAt } = summary;
  const formatRelativeToStart = (instant: string) =>
    formatRecentTime(instant, timeZone, toMilliseconds(startedAt));
  return (
    <StatusCard>
      <Typography variant="display" color="textInverse">
        {describeResult(summary)}
      </Typography>
      <Column gap="xs">
        <Typography variant="bodyStrong" color="textInverse">
          {t('rollCalls.detail.period', {
            start: formatDateTime(startedAt, timeZone),
            finish: formatRelativeToStart(finishedAt),
          })}
        </Typography>
        <Typography variant="secondary" color="textInverseSecondary">
          {listedAt
            ? t('rollCalls.detail.takenFromList', {
                name,
                time: formatRelativeToStart(listedAt),
              })
            : t('rollCalls.detail.takenWithoutList', { name })}
        </Typography>
      </Column>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
