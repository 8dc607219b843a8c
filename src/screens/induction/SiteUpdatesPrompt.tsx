import BellDot from 'lucide-react-native/icons/bell-dot';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import type { Site } from '../../services/sites/siteQueries';
import { useSiteUpdates } from './updates/useSiteUpdates';

/** One banner for all that the site has required since the induction. It never blocks a sign-in. */
export function SiteUpdatesPrompt({ site }: { site: Site }) {
  const { inductionId, isBlocked } = site.membership;
  const canHaveUpdates =
    inductionId !== null && !isBlocked && site.status === 'active';
  return canHaveUpdates ? <UpdatesBanner site={site} /> : null;
}

function UpdatesBanner({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const updates = useSiteUpdates(site);
  const [firstUpdate] = updates;
  if (!firstUpdate) {
    return null;
  }
  if (updates.length === 1) {
    const { icon, message, action } = firstUpdate;
    return <Banner tone="info" icon={icon} message={message} action={action} />;
  }
  return (
    <Banner
      tone="info"
      icon={BellDot}
      message={t('induction.updates.summary', { total: updates.length })}
      action={{
        label: t('induction.updates.view'),
        onPress: () => navigation.navigate('SiteUpdates', { siteId: site.id }),
      }}
    />
  );
}
