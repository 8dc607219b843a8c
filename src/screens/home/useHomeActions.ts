import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/routes';

/** The button props of the two ways to add a site to Home. */
export function useHomeActions() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return {
    enterSiteCode: {
      label: t('sites.enterSiteCode'),
      onPress: () => navigation.navigate('EnterSiteCode'),
    },
    createSite: {
      label: t('sites.newSite'),
      onPress: () => navigation.navigate('NewSite'),
    },
  };
}
