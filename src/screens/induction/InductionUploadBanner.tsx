import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  ProgressBar,
  Typography,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStackNavigation } from '../../navigation/routes';
import { useUnsentInduction } from '../../services/induction/inductionStatus';
import type { UnsentInduction } from '../../services/induction/unsentInduction';
import type { Site } from '../../services/sites/siteQueries';

/** The state of an induction that has been submitted and is not complete. Otherwise nothing. */
export function InductionUploadBanner({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unsentInduction = useUnsentInduction(site.id);
  const { inductionState, isBlocked } = site.membership;
  // Until the server has the induction, the site's own main action resumes it.
  const canResubmit =
    inductionState === 'pending_upload' &&
    site.status === 'active' &&
    !isBlocked;
  const reopenButton = canResubmit && (
    <Button
      size="medium"
      variant="secondary"
      label={t('induction.upload.reopen')}
      onPress={() => navigation.navigate('Induction', { siteId: site.id })}
    />
  );

  if (unsentInduction?.refusal) {
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message={unsentInduction.refusal.message}
      >
        {reopenButton}
      </Banner>
    );
  }
  if (unsentInduction) {
    return <UploadProgress {...unsentInduction} />;
  }
  if (canResubmit) {
    return (
      <Banner
        tone="warning"
        icon={CloudUpload}
        message={t('induction.upload.stalled')}
      >
        {reopenButton}
      </Banner>
    );
  }
  return null;
}

function UploadProgress({ sentUploadCount, uploadCount }: UnsentInduction) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Banner
      tone="info"
      icon={CloudUpload}
      message={t('induction.upload.pending')}
    >
      <Column gap="sm">
        <ProgressBar
          fraction={sentUploadCount / uploadCount}
          trackColor="surface"
          accessibilityLabel={t('induction.upload.pending')}
        />
        <Typography variant="secondary" color="info">
          {t(
            isOnline ? 'induction.upload.progress' : 'induction.upload.waiting',
            {
              sentCount: sentUploadCount,
              total: uploadCount,
            },
          )}
        </Typography>
      </Column>
    </Banner>
  );
}
