import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  Row,
  SectionTitle,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { emptyCriteria } from '../../services/register/historyFilter';
import { useSite } from '../../services/sites/siteHooks';
import type { Site } from '../../services/sites/siteQueries';
import { toCalendarDate } from '../../utils/time';
import { ExportSheet } from '../register/ExportSheet';

export function OwnedSitesSection({
  sites,
}: {
  sites: Schemas['OwnedSite'][];
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('settings.deletion.ownedSites')} />
      <ListCard>
        {sites.map(site => (
          <OwnedSiteRow key={site.id} {...site} />
        ))}
      </ListCard>
    </>
  );
}

function OwnedSiteRow({ id, name, successorName }: Schemas['OwnedSite']) {
  const { t } = useTranslation();
  const site = useSite(id);
  return (
    <ListRow
      leading={<Avatar name={name} shape="square" />}
      title={name}
      subtitle={
        successorName
          ? t('settings.deletion.passesTo', { name: successorName })
          : t('settings.deletion.willBeArchived')
      }
    >
      {site && !successorName && <ExportSiteButton site={site} />}
    </ListRow>
  );
}

function ExportSiteButton({ site }: { site: Site }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const range = {
    startDate: toCalendarDate(site.createdAt, site.timeZone),
    endDate: toCalendarDate(useNow(), site.timeZone),
  };
  return (
    <Row>
      <Button
        variant="secondary"
        size="medium"
        icon={Download}
        label={t('settings.deletion.export')}
        accessibilityLabel={t('settings.deletion.exportSite', {
          name: site.name,
        })}
        onPress={sheet.open}
      />
      <ExportSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        subject={{ kind: 'register', siteId: site.id, range, ...emptyCriteria }}
      />
    </Row>
  );
}
