import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { useSiteAccess } from '../../../services/sites/siteAccess';
import type { Site } from '../../../services/sites/siteQueries';
import { useIsOnSite } from '../SiteStatus';

/** Offers the induction. Someone who has done it goes straight on to sign in, or to sign off. */
export function FoundSiteAction({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const access = useSiteAccess(site);
  const isOnSite = useIsOnSite(site);
  const needsInduction = access === 'not_inducted' || access === 'in_progress';
  const siteId = site.id;

  useEffect(() => {
    Keyboard.dismiss();
    if (!needsInduction) {
      navigation.replace(isOnSite ? 'SiteDetail' : 'SignIn', { siteId });
    }
  }, [navigation, needsInduction, isOnSite, siteId]);

  if (!needsInduction) {
    return null;
  }
  return (
    <Button
      label={t(
        access === 'in_progress'
          ? 'sites.actions.resumeInduction'
          : 'sites.actions.startInduction',
      )}
      onPress={() => navigation.replace('Induction', { siteId })}
    />
  );
}
