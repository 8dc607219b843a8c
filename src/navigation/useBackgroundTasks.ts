import { useSignOffReminder } from '../services/attendance/useSignOffReminder';
import { useSitesQuery } from '../services/sites/siteHooks';
import { useOpenSiteLink } from './deepLinks';

/** Work that runs for as long as a user with a profile is logged in, whichever screen is open. */
export function useBackgroundTasks(): void {
  useSignOffReminder();
  useSitesQuery();
  useOpenSiteLink();
}
