import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import {
  Card,
  Column,
  LinkButton,
  SkeletonBlock,
  Typography,
} from '../../../components';
import { useImageUri } from '../../../services/media/useImageUri';
import type { InductionEvidence } from '../../../services/reports/reportQueries';
import { createThemedStyles, radii } from '../../../themes';
import { formatDateTime } from '../../../utils/time';

const SIGNATURE_HEIGHT = 112;

interface SignatureCardProps {
  evidence: InductionEvidence;
  timeZone: string;
}

export function SignatureCard({ evidence, timeZone }: SignatureCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SignatureImage evidence={evidence} />
      <Typography variant="secondary" color="textSecondary">
        {t('reports.detail.signed', {
          time: formatDateTime(evidence.completedAt, timeZone),
        })}
      </Typography>
    </Card>
  );
}

function SignatureImage({ evidence }: { evidence: InductionEvidence }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    data: uri,
    failureReason,
    refetch,
  } = useImageUri({ mediaId: evidence.signatureMediaId });
  if (uri) {
    return (
      <Image
        accessible
        aria-label={t('reports.detail.signature', { name: evidence.fullName })}
        source={{ uri }}
        resizeMode="contain"
        style={styles.signature}
      />
    );
  }
  if (!failureReason) {
    return <SkeletonBlock height={SIGNATURE_HEIGHT} radius={radii.input} />;
  }
  return (
    <Column align="center">
      <Typography color="textSecondary">
        {t('reports.detail.signatureUnavailable')}
      </Typography>
      <LinkButton label={t('common.tryAgain')} onPress={refetch} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  signature: {
    height: SIGNATURE_HEIGHT,
    borderRadius: radii.input,
    backgroundColor: colors.paper,
  },
}));
