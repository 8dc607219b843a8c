import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { describeErrorBody } from '../../services/api/describeError';
import { useOwnAttendance } from '../../services/attendance/attendanceHooks';
import { useDelayedOutboxItems } from '../../services/sync/useDelayedOutboxItems';

/** Says that a sign-in or sign-off at the site was refused, or has not reached its manager yet. */
export function UnsentSignInBanner({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const items = useDelayedOutboxItems();
  const records = useOwnAttendance();

  const refusedSignIn = items.find(
    ({ command, refusal }) =>
      refusal &&
      command.kind === 'sign_in' &&
      command.payload.siteId === siteId,
  );
  if (refusedSignIn?.refusal) {
    return (
      <Banner
        tone="danger"
        icon={CloudAlert}
        message={t('attendance.unsent.refused', {
          cause: describeErrorBody(refusedSignIn.refusal),
        })}
        action={{
          label: t('sync.banner.view'),
          onPress: () => navigation.navigate('UnsentItems'),
        }}
      />
    );
  }

  const unsentRecord = records.find(
    record =>
      record.siteId === siteId &&
      items.some(item => item.recordId === record.id),
  );
  return <UnsentChangeBanner change={unsentRecord?.unsentChange} />;
}

export function UnsentChangeBanner({
  change,
}: {
  change: 'sign_in' | 'sign_off' | undefined;
}) {
  const { t } = useTranslation();
  return change ? (
    <Banner
      tone="info"
      icon={CloudUpload}
      message={t(`attendance.unsent.${change}`)}
    />
  ) : null;
}
