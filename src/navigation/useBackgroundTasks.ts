import { useShowToast } from '../components';
import { useSignOffReminder } from '../services/attendance/useSignOffReminder';
import { useUploadRunner } from '../services/documents/uploads/useUploadRunner';
import { useDocumentSync } from '../services/documents/useDocumentSync';
import { useSitesQuery } from '../services/sites/siteHooks';
import { useOpenSiteLink } from './deepLinks';

/** Work that runs for as long as a user with a profile is logged in, whichever screen is open. */
export function useBackgroundTasks(): void {
  useSignOffReminder();
  useSitesQuery();
  useOpenSiteLink();
  useDocumentSync();
  useUploadRunner(useShowToast());
}
