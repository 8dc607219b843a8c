import { useTranslation } from 'react-i18next';
import { Column, Row, StatusCard, Typography } from '../../../components';
import { useSiteAccess } from '../../../services/sites/siteAccess';
import type { Site } from '../../../services/sites/siteQueries';
import { SiteAccessBadge } from '../SiteStatus';

export function OffSiteCard({ site }: { site: Site }) {
  const { t } = useTranslation();
  const access = useSiteAccess(site);
  return (
    <StatusCard>
      <Row>
        <SiteAccessBadge
          access={access}
          tone={access === 'inducted' ? 'primary' : undefined}
        />
      </Row>
      <Column>
        <Typography variant="display" color="textInverse">
          {t('sites.offSite')}
        </Typography>
        <Typography variant="secondary" color="textInverseSecondary">
          {t(`sites.access.${access}.message`)}
        </Typography>
      </Column>
    </StatusCard>
  );
}
