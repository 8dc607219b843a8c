import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components';
import { useOpenAttendance } from '../../services/attendance/attendanceHooks';
import {
  useSiteAccess,
  type SiteAccess,
} from '../../services/sites/siteAccess';
import type { Site } from '../../services/sites/siteQueries';
import type { Tone } from '../../themes';
import { joinDetails } from '../../utils/text';

const tonesByAccess: Record<SiteAccess, Tone> = {
  not_inducted: 'warning',
  in_progress: 'warning',
  pending_upload: 'info',
  inducted: 'success',
  archived: 'neutral',
  blocked: 'danger',
};

export function useIsOnSite(site: Site): boolean {
  return useOpenAttendance()?.siteId === site.id;
}

/** Such as `Inducted · off site`. */
export function useSiteStatusText(site: Site): string {
  const { t } = useTranslation();
  const access = useSiteAccess(site);
  const isOnSite = useIsOnSite(site);
  return joinDetails(
    t(`sites.access.${access}.label`),
    t(isOnSite ? 'sites.onSiteDetail' : 'sites.offSiteDetail'),
  );
}

export function SiteAccessBadge({
  access,
  tone = tonesByAccess[access],
}: {
  access: SiteAccess;
  tone?: Tone;
}) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={tone}
      icon={access === 'inducted' ? ShieldCheck : undefined}
      label={t(`sites.access.${access}.label`)}
    />
  );
}

export function SiteStatusBadges({ site }: { site: Site }) {
  const { t } = useTranslation();
  const access = useSiteAccess(site);
  const isOnSite = useIsOnSite(site);
  return (
    <Row gap="xs" wraps>
      <SiteAccessBadge access={access} />
      <Badge
        tone={isOnSite ? 'success' : 'neutral'}
        label={t(isOnSite ? 'sites.onSite' : 'sites.offSite')}
      />
    </Row>
  );
}
