import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Row,
  Typography,
} from '../../../components';
import { useSession } from '../../../services/session/SessionContext';
import { buildInductionPreparationQuery } from '../../../services/sites/siteLookup';
import type { Site } from '../../../services/sites/siteQueries';
import { IconNote } from './IconNote';

export function FoundSiteCard({ site }: { site: Site }) {
  const { t } = useTranslation();
  return (
    <>
      <Card aria-live="polite">
        <Row gap="md">
          <Avatar name={site.name} tone="success" shape="square" />
          <Column fills>
            <Typography variant="bodyStrong">{site.name}</Typography>
            <Typography variant="secondary" color="textSecondary">
              {site.addressText}
            </Typography>
          </Column>
        </Row>
        <Column gap="sm">
          <Typography variant="secondaryStrong">
            {t('sites.lookup.requirements')}
          </Typography>
          <Row gap="sm" wraps>
            <Badge icon={IdCard} label={t('sites.lookup.safetyCard')} />
            {site.requiredLicenceTypes.map(licenceType => (
              <Badge key={licenceType} icon={IdCard} label={licenceType} />
            ))}
          </Row>
        </Column>
      </Card>
      {site.membership.inductionState === 'not_inducted' && (
        <PreparationStatus site={site} />
      )}
    </>
  );
}

function PreparationStatus({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { isFetching, failureReason } = useQuery(
    buildInductionPreparationQuery(useSession(), site),
  );
  if (failureReason) {
    return (
      <IconNote icon={CloudOff} text={t('sites.lookup.preparationFailed')} />
    );
  }
  return isFetching ? (
    <IconNote icon={CloudDownload} text={t('sites.lookup.preparing')} />
  ) : (
    <IconNote icon={CircleCheck} text={t('sites.lookup.prepared')} />
  );
}
