import { useTranslation } from 'react-i18next';
import { Button, Column, Row, StatusCard, Typography } from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStackNavigation } from '../../navigation/routes';
import type { SiteOverview } from '../../services/sites/useSiteOverviews';

export function TotalHeadcountCard({
  overviews,
}: {
  overviews: SiteOverview[];
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const headcounts = overviews.flatMap(({ headcount }) => headcount ?? []);
  const total = headcounts.reduce((sum, headcount) => sum + headcount, 0);
  const isPartial =
    headcounts.length > 0 && headcounts.length < overviews.length;
  return (
    <StatusCard>
      <Row gap="sm" justify="space-between" wraps>
        <Column>
          <Typography
            variant={isCompact ? 'title' : 'display'}
            color="textInverse"
          >
            {headcounts.length > 0
              ? t('home.headcount.total', { count: total })
              : t('home.headcount.unknown')}
          </Typography>
          <Typography variant="secondary" color="textInverseSecondary">
            {t(
              isPartial
                ? 'home.headcount.partialScope'
                : 'home.headcount.scope',
              {
                count: overviews.length,
                loadedCount: headcounts.length,
              },
            )}
          </Typography>
        </Column>
        <Button
          variant="inverseSecondary"
          size="medium"
          label={t('home.headcount.history')}
          onPress={() => navigation.navigate('AllSitesHistory')}
        />
      </Row>
    </StatusCard>
  );
}
