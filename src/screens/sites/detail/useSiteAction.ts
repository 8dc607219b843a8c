import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/routes';
import { useSiteAccess } from '../../../services/sites/siteAccess';
import type { Site } from '../../../services/sites/siteQueries';
import { useIsOnSite } from '../SiteStatus';

const actionsByAccess = {
  not_inducted: { label: 'startInduction', route: 'Induction' },
  in_progress: { label: 'resumeInduction', route: 'Induction' },
  pending_upload: { label: 'signIn', route: 'SignIn' },
  inducted: { label: 'signIn', route: 'SignIn' },
  archived: null,
  blocked: null,
} as const;

/** The user's next step at `site`, if any. Anyone who is on site can sign off, whatever their access. */
export function useSiteAction(site: Site, onSignOff: () => void) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const action = actionsByAccess[useSiteAccess(site)];
  const isOnSite = useIsOnSite(site);
  if (isOnSite) {
    return { label: t('sites.actions.signOff'), onPress: onSignOff };
  }
  return (
    action && {
      label: t(`sites.actions.${action.label}`),
      onPress: () => navigation.navigate(action.route, { siteId: site.id }),
    }
  );
}
