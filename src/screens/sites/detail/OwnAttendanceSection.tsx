import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListCard, ListRow } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useProfile } from '../../../services/profile/profileHooks';
import type { Site } from '../../../services/sites/siteQueries';
import { UnsentSignInBanner } from '../../attendance/UnsentSignInBanner';
import { InductionUploadBanner } from '../../induction/InductionUploadBanner';
import { useSiteStatusText } from '../SiteStatus';
import { useSignOffSheet } from '../../attendance/useSignOffSheet';
import { useSiteAction } from './useSiteAction';

/** What a manager does at their own site as any worker would. */
export function OwnAttendanceSection({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { fullName } = useProfile();
  const isCompact = useIsCompactLayout();
  const statusText = useSiteStatusText(site);
  const { signOffSheet, openSignOffSheet } = useSignOffSheet();
  const action = useSiteAction(site, openSignOffSheet);
  const button = action && (
    <Button variant="secondary" size="medium" {...action} />
  );
  return (
    <>
      <ListCard>
        <ListRow
          title={t('sites.detail.you')}
          subtitle={statusText}
          leading={<Avatar name={fullName} />}
          action={!isCompact && button}
        >
          {isCompact && button}
        </ListRow>
      </ListCard>
      <UnsentSignInBanner siteId={site.id} />
      <InductionUploadBanner site={site} />
      {signOffSheet}
    </>
  );
}
