import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconTile, ListCard, ListRow, Touchable } from '../../components';
import type { Site } from '../../services/sites/siteQueries';
import { SiteRow } from './SiteRow';

export function ArchivedSites({ sites }: { sites: Site[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={t('home.archivedSites')}
          subtitle={t('home.siteCount', { count: sites.length })}
          leading={<IconTile icon={Archive} />}
          trailing={
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              color="textSecondary"
            />
          }
        />
      </Touchable>
      {isExpanded && sites.map(site => <SiteRow key={site.id} site={site} />)}
    </ListCard>
  );
}
