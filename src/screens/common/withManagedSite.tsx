import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import {
  isManagedSite,
  type ManagedSite,
} from '../../services/sites/siteGroups';
import { withSite } from './withSite';

export type ManagedSiteScreenProps<Name extends keyof StackParams> =
  ScreenProps<Name> & { site: ManagedSite };

/** Like `withSite`, for a manager's screen: the user can be demoted while it is open. */
export function withManagedSite<
  Props extends { route: { params: { siteId: string } } },
>(Content: ComponentType<Props & { site: ManagedSite }>) {
  return withSite<Props>(function ManagedSiteScreen(props) {
    const { t } = useTranslation();
    if (isManagedSite(props.site)) {
      return <Content {...props} site={props.site} />;
    }
    return (
      <Screen header={<ScreenHeader title={props.site.name} />}>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('common.managersOnly.title')}
          message={t('common.managersOnly.message')}
        />
      </Screen>
    );
  });
}
