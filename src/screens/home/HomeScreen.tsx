import { useTranslation } from 'react-i18next';
import { Screen, SkeletonBlock, SkeletonList } from '../../components';
import { useSitesQuery } from '../../services/sites/siteHooks';
import { radii } from '../../themes';
import { ForgottenSignOffPrompt } from '../attendance/ForgottenSignOffPrompt';
import { QueryContent } from '../common/QueryContent';
import { useRefreshSites } from '../sites/useRefreshSites';
import { UnsentItemsBanner } from '../sync/UnsentItemsBanner';
import { CurrentAttendanceCard } from './CurrentAttendanceCard';
import { HomeGreeting } from './HomeGreeting';
import { NoSites } from './NoSites';
import { PendingSiteCodeBanner } from './PendingSiteCodeBanner';
import { SiteSections } from './SiteSections';

const skeleton = (
  <>
    <SkeletonBlock height={112} radius={radii.statusCard} />
    <SkeletonList rowCount={3} />
  </>
);

export function HomeScreen() {
  const { t } = useTranslation();
  const sitesQuery = useSitesQuery();
  const refreshSites = useRefreshSites();
  return (
    <Screen isTab onRefresh={refreshSites}>
      <HomeGreeting />
      <CurrentAttendanceCard />
      <ForgottenSignOffPrompt />
      <UnsentItemsBanner />
      <PendingSiteCodeBanner />
      <QueryContent
        query={sitesQuery}
        errorTitle={t('home.loadFailed')}
        skeleton={skeleton}
      >
        {sites =>
          sites.length > 0 ? <SiteSections sites={sites} /> : <NoSites />
        }
      </QueryContent>
    </Screen>
  );
}
