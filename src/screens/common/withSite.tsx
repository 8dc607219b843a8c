import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { useSite, useSitesQuery } from '../../services/sites/siteHooks';
import type { Site } from '../../services/sites/siteQueries';
import { QueryContent } from './QueryContent';

export type SiteScreenProps<Name extends keyof StackParams> =
  ScreenProps<Name> & { site: Site };

/** Hands `Content` the site of its route's `siteId`, or says that the site is not available. */
export function withSite<
  Props extends { route: { params: { siteId: string } } },
>(Content: ComponentType<Props & { site: Site }>) {
  return function SiteScreen(props: Props) {
    const site = useSite(props.route.params.siteId);
    return site ? <Content {...props} site={site} /> : <MissingSiteScreen />;
  };
}

function MissingSiteScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <QueryContent
        query={useSitesQuery()}
        errorTitle={t('common.missingSite.loadFailed')}
      >
        {() => (
          <EmptyState
            icon={MapPinOff}
            tone="neutral"
            title={t('common.missingSite.title')}
            message={t('common.missingSite.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
