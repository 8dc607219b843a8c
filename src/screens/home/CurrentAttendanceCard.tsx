import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { useOpenAttendance } from '../../services/attendance/attendanceHooks';
import { canReadPlans } from '../../services/documents/documentKinds';
import { useSite } from '../../services/sites/siteHooks';
import { OnSiteCard } from '../attendance/OnSiteCard';
import { useSignOffSheet } from '../attendance/useSignOffSheet';

/** Needs only the open attendance, so a worker who has lost access to the site can still sign off. */
export function CurrentAttendanceCard() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const attendance = useOpenAttendance();
  const site = useSite(attendance?.siteId);
  const { signOffSheet, openSignOffSheet } = useSignOffSheet();
  return (
    <>
      {attendance && (
        <OnSiteCard attendance={attendance}>
          {site && canReadPlans(site) && (
            <Button
              fillsRow
              variant="inverseSecondary"
              size="medium"
              icon={DraftingCompass}
              label={t('home.plans')}
              onPress={() => navigation.navigate('Plans', { siteId: site.id })}
            />
          )}
          <Button
            fillsRow
            variant="inversePrimary"
            size="medium"
            label={t('sites.actions.signOff')}
            onPress={openSignOffSheet}
          />
        </OnSiteCard>
      )}
      {signOffSheet}
    </>
  );
}
