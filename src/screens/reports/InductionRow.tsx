import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow, Row, Typography } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import type { Schemas } from '../../services/api/types';
import { describeReportBriefly } from '../../services/reports/describeReport';
import type { Site } from '../../services/sites/siteQueries';
import { joinDetails } from '../../utils/text';
import { formatRelativeDate, toCalendarDate } from '../../utils/time';

const tonesByStatus = {
  pending_upload: 'neutral',
  queued: 'info',
  sending: 'info',
  sent: 'success',
  failed: 'danger',
} as const;

interface InductionRowProps {
  site: Site;
  item: Schemas['InductionListItem'];
  now: number;
}

export function InductionRow({ site, item, now }: InductionRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = item.report?.status ?? 'pending_upload';
  const note = item.report && describeReportBriefly(item.report, site, now);
  const day = formatRelativeDate(
    toCalendarDate(item.completedAt, site.timeZone),
    toCalendarDate(now, site.timeZone),
  );
  return (
    <ListRow
      leading={<Avatar name={item.fullName} />}
      title={item.fullName}
      subtitle={joinDetails(item.company, day)}
      onPress={() =>
        navigation.navigate('InductionDetail', {
          siteId: site.id,
          inductionId: item.id,
        })
      }
    >
      <Row gap="sm" wraps>
        <Badge
          tone={tonesByStatus[status]}
          label={t(`reports.status.${status}`)}
        />
        {note && (
          <Typography
            variant="caption"
            color={status === 'failed' ? 'danger' : 'textSecondary'}
          >
            {note}
          </Typography>
        )}
      </Row>
    </ListRow>
  );
}
