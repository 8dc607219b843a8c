import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScreenHeader } from '../../../components';
import {
  useStackNavigation,
  type ScreenProps,
} from '../../../navigation/routes';
import { useOwnAttendance } from '../../../services/attendance/attendanceHooks';
import { useSignInSites } from '../../../services/attendance/useSignInSites';
import { useSitesQuery } from '../../../services/sites/siteHooks';
import type { Site } from '../../../services/sites/siteQueries';
import { QueryContent } from '../../common/QueryContent';
import { SignInForm } from './SignInForm';
import { SiteChoiceCard } from './SiteChoiceCard';

/** Opens on the route's site, or else on the one last visited. */
export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { inductedSites, uninductedSites } = useSignInSites();
  const lastRecord = useOwnAttendance().find(record =>
    inductedSites.some(({ id }) => id === record.siteId),
  );
  const [selectedSiteId, setSelectedSiteId] = useState(route.params?.siteId);
  const siteId = selectedSiteId ?? lastRecord?.siteId ?? inductedSites[0]?.id;
  const site = inductedSites.find(({ id }) => id === siteId);
  if (!site) {
    return (
      <SignInUnavailable
        uninductedSite={uninductedSites.find(({ id }) => id === siteId)}
      />
    );
  }
  return (
    <SignInForm
      site={site}
      siteCard={
        <SiteChoiceCard
          site={site}
          sites={inductedSites}
          onSelect={setSelectedSiteId}
        />
      }
    />
  );
}

function SignInUnavailable({
  uninductedSite,
}: {
  uninductedSite: Site | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen
      header={
        <ScreenHeader backKind="close" title={t('attendance.signIn.title')} />
      }
    >
      <QueryContent
        query={useSitesQuery()}
        errorTitle={t('attendance.signIn.loadFailed')}
      >
        {() => (
          <EmptyState
            icon={HardHat}
            title={t('attendance.signIn.unavailable.title')}
            message={t('attendance.signIn.unavailable.message')}
          >
            {uninductedSite ? (
              <Button
                label={t('attendance.signIn.unavailable.induction')}
                onPress={() =>
                  navigation.replace('Induction', { siteId: uninductedSite.id })
                }
              />
            ) : (
              <Button
                label={t('attendance.signIn.unavailable.enterCode')}
                onPress={() => navigation.replace('EnterSiteCode')}
              />
            )}
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
