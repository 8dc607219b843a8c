import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { CardInput } from '../../services/cards/cardInput';
import { submitCardToSite } from '../../services/cards/cardSubmission';
import { useSession } from '../../services/session/SessionContext';
import type { Site } from '../../services/sites/siteQueries';

/** Queues `card` for each of the given sites, and confirms it with a toast. */
export function useSendCard(card: CardInput) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (sites: Site[]) =>
      Promise.all(sites.map(site => submitCardToSite(session, site, card))),
    onSuccess: () =>
      showToast(t(isOnline ? 'cards.send.sent' : 'cards.send.queued')),
  });
}
