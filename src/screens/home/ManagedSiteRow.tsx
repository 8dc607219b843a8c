import { useTranslation } from 'react-i18next';
import { Badge, Column, Row, Typography } from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { SiteOverview } from '../../services/sites/useSiteOverviews';
import { useSiteStatusText } from '../sites/SiteStatus';
import { SiteRow } from './SiteRow';

export function ManagedSiteRow({ site, headcount, alerts }: SiteOverview) {
  const { t } = useTranslation();
  const statusText = useSiteStatusText(site);
  const isCompact = useIsCompactLayout();
  const hasHeadcount = headcount !== undefined;
  const hasHeadcountBadge = hasHeadcount && isCompact;

  const headcountColumn = hasHeadcount && !isCompact && (
    <Column align="flex-end">
      <Typography variant="heading">{headcount}</Typography>
      <Typography variant="caption" color="textSecondary">
        {t('sites.onSiteDetail')}
      </Typography>
    </Column>
  );
  return (
    <SiteRow site={site} subtitle={statusText} trailing={headcountColumn}>
      {(hasHeadcountBadge || alerts.length > 0) && (
        <Row gap="xs" wraps>
          {hasHeadcountBadge && (
            <Badge label={t('home.headcount.total', { count: headcount })} />
          )}
          {alerts.map(({ kind, tone, count }) => (
            <Badge
              key={kind}
              tone={tone}
              label={t(`home.alerts.${kind}`, { count })}
            />
          ))}
        </Row>
      )}
    </SiteRow>
  );
}
