import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ListCard,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOpenAttendance } from '../../../services/attendance/attendanceHooks';
import type { Site } from '../../../services/sites/siteQueries';
import { OnSiteCard } from '../../attendance/OnSiteCard';
import { UnsentSignInBanner } from '../../attendance/UnsentSignInBanner';
import { PlansRow, SafetyDocumentsRow } from '../../documents/DocumentRows';
import { InductionUploadBanner } from '../../induction/InductionUploadBanner';
import { MyInductionRow } from '../../induction/MyInductionRow';
import { SiteUpdatesPrompt } from '../../induction/SiteUpdatesPrompt';
import { NoticesRow } from '../../notices/NoticesRow';
import { useRefreshSites } from '../useRefreshSites';
import { useSignOffSheet } from '../../attendance/useSignOffSheet';
import { BlockedState } from './BlockedState';
import { HideSiteSheet } from './HideSiteSheet';
import { ManagerContacts } from './ManagerContacts';
import { OffSiteCard } from './OffSiteCard';
import { useSiteAction } from './useSiteAction';

export function WorkerSiteDetail({ site }: { site: Site }) {
  const { t } = useTranslation();
  const refreshSite = useRefreshSites(site.id);
  const openAttendance = useOpenAttendance();
  const optionsSheet = useDisclosure();
  const { signOffSheet, openSignOffSheet } = useSignOffSheet();
  const action = useSiteAction(site, openSignOffSheet);
  const { isBlocked, inductionId } = site.membership;
  const isOnSite = openAttendance?.siteId === site.id;

  const header = (
    <ScreenHeader
      title={site.name}
      subtitle={site.addressText}
      action={
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('sites.detail.options')}
          onPress={optionsSheet.open}
        />
      }
    />
  );
  const footer = action ? (
    <Button {...action} />
  ) : (
    <Button
      variant="secondary"
      label={t('sites.hide.action')}
      onPress={optionsSheet.open}
    />
  );
  return (
    <Screen header={header} footer={footer} onRefresh={refreshSite}>
      {isOnSite && <OnSiteCard attendance={openAttendance} />}
      {!isOnSite && !isBlocked && <OffSiteCard site={site} />}
      <UnsentSignInBanner siteId={site.id} />
      <InductionUploadBanner site={site} />
      {isBlocked ? (
        <BlockedState />
      ) : (
        <>
          <SiteUpdatesPrompt site={site} />
          <ListCard>
            <PlansRow site={site} />
            <SafetyDocumentsRow site={site} />
            <NoticesRow site={site} />
            {inductionId && <MyInductionRow site={site} />}
          </ListCard>
          <ManagerContacts managers={site.managers} />
        </>
      )}
      {signOffSheet}
      <HideSiteSheet
        site={site}
        isOpen={optionsSheet.isOpen}
        onClose={optionsSheet.close}
      />
    </Screen>
  );
}
