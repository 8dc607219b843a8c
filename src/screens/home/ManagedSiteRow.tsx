import { useTranslation } from 'react-i18next';
import { Badge, Column, Row, Typography } from '../../components';
import type { SiteOverview } from '../../services/sites/useSiteOverviews';
import { useSiteStatusText } from '../sites/SiteStatus';
import { SiteRow } from './SiteRow';

/** Names the most urgent alert and counts the others, which the site's own screen shows. */
export function ManagedSiteRow({ site, headcount, alerts }: SiteOverview) {
  const { t } = useTranslation();
  const statusText = useSiteStatusText(site);
  const [firstAlert, ...otherAlerts] = alerts;

  const headcountColumn = headcount !== undefined && (
    <Column align="flex-end">
      <Typography variant="heading">{headcount}</Typography>
      <Typography variant="caption" color="textSecondary">
        {t('sites.onSiteDetail')}
      </Typography>
    </Column>
  );
  return (
    <SiteRow site={site} subtitle={statusText} trailing={headcountColumn}>
      {firstAlert && (
        <Row gap="xs" wraps>
          <Badge
            tone={firstAlert.tone}
            label={t(`home.alerts.${firstAlert.kind}`, {
              count: firstAlert.count,
            })}
          />
          {otherAlerts[0] && (
            <Badge
              tone={otherAlerts[0].tone}
              label={t('home.alerts.otherCount', { count: otherAlerts.length })}
            />
          )}
        </Row>
      )}
    </SiteRow>
  );
}
