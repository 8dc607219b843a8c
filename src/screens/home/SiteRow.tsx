import type { ReactNode } from 'react';
import { Avatar, ListRow } from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStackNavigation } from '../../navigation/routes';
import type { Site } from '../../services/sites/siteQueries';

interface SiteRowProps {
  site: Site;
  subtitle?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function SiteRow({
  site,
  subtitle = site.addressText,
  ...rowProps
}: SiteRowProps) {
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <ListRow
      title={site.name}
      subtitle={subtitle}
      leading={!isCompact && <Avatar name={site.name} shape="square" />}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
      {...rowProps}
    />
  );
}
