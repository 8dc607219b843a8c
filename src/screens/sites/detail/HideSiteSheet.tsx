import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  InlineError,
  Sheet,
  Typography,
} from '../../../components';
import { describeError } from '../../../services/api/describeError';
import { useHideSite } from '../../../services/sites/siteMutations';
import type { Site } from '../../../services/sites/siteQueries';
import { useIsOnSite } from '../SiteStatus';
import { useLeaveRemovedSite } from '../useLeaveRemovedSite';

interface HideSiteSheetProps {
  site: Site;
  isOpen: boolean;
  onClose(): void;
}

export function HideSiteSheet({ site, isOpen, onClose }: HideSiteSheetProps) {
  const { t } = useTranslation();
  const isOnSite = useIsOnSite(site);
  const hideSite = useHideSite(site.id);
  const leaveSite = useLeaveRemovedSite(site.id, t('sites.hide.done'));
  const canRejoin = site.status === 'active' && !site.membership.isBlocked;

  const footer = (
    <>
      <InlineError message={describeError(hideSite.error)} />
      {isOnSite && <FooterHint text={t('sites.hide.signOffFirst')} />}
      <Button
        variant="danger"
        label={t('sites.hide.action')}
        isDisabled={isOnSite}
        isLoading={hideSite.isPending}
        onPress={() => hideSite.mutate(undefined, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen || hideSite.isPending}
      title={site.name}
      subtitle={site.addressText}
      footer={footer}
      onClose={onClose}
      onClosed={hideSite.isSuccess ? leaveSite : hideSite.reset}
    >
      <Typography>
        {t(canRejoin ? 'sites.hide.message' : 'sites.hide.closedMessage')}
      </Typography>
    </Sheet>
  );
}
