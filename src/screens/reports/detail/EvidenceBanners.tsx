import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import type { InductionEvidence } from '../../../services/reports/reportQueries';
import { formatDateTime } from '../../../utils/time';

interface EvidenceBannersProps {
  evidence: InductionEvidence;
  timeZone: string;
}

/** States what is incomplete or unusual about the way an induction arrived. */
export function EvidenceBanners({ evidence, timeZone }: EvidenceBannersProps) {
  const { t } = useTranslation();
  const time = formatDateTime(evidence.receivedAt, timeZone);
  return (
    <>
      {evidence.status !== 'complete' && (
        <Banner
          tone="info"
          icon={CloudUpload}
          message={t(`reports.detail.${evidence.status}`)}
        />
      )}
      {evidence.hasClockWarning && (
        <Banner
          tone="warning"
          icon={Clock}
          message={t('reports.detail.clockWarning', { time })}
        />
      )}
      {evidence.isReceivedLate && (
        <Banner
          tone="warning"
          icon={Clock}
          message={t('reports.detail.receivedLate', { time })}
        />
      )}
    </>
  );
}
