import { useShowToast } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { useSession } from '../../services/session/SessionContext';
import { evictSite } from '../../services/sites/siteCache';

/** Returns a function that goes to Home and drops a site that the server no longer lists. */
export function useLeaveRemovedSite(siteId: string, toastMessage: string) {
  const session = useSession();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  return () => {
    navigation.popToTop();
    evictSite(session, siteId);
    showToast(toastMessage);
  };
}
