import { useTranslation } from 'react-i18next';
import { Screen, SkeletonBlock, SkeletonList } from '../../components';
import { useProfileQuery } from '../../services/profile/profileHooks';
import { QueryContent } from '../common/QueryContent';

/** Shown between logging in and the profile's arrival, after which the navigator replaces it. */
export function ProfileLoadingScreen() {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <SkeletonBlock height={54} width="55%" />
      <SkeletonList rowCount={3} />
    </>
  );
  return (
    <Screen>
      <QueryContent
        query={useProfileQuery()}
        errorTitle={t('auth.profile.loadFailed')}
        skeleton={skeleton}
      >
        {() => skeleton}
      </QueryContent>
    </Screen>
  );
}
