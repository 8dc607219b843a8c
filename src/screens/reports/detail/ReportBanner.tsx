import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../navigation/routes';
import {
  describeReport,
  isWaitingForAddress,
} from '../../../services/reports/describeReport';
import type { Report } from '../../../services/reports/reportQueries';
import type { Site } from '../../../services/sites/siteQueries';
import { FailedReportsBanner } from '../FailedReportsBanner';

interface ReportBannerProps {
  site: Site;
  inductionId: string;
  report: Report;
}

export function ReportBanner({ site, inductionId, report }: ReportBannerProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const message = describeReport(report, site, useNow());
  const needsAddress = isWaitingForAddress(report, site);

  if (report.status === 'failed') {
    return (
      <FailedReportsBanner
        siteId={site.id}
        inductionId={inductionId}
        count={1}
        message={message}
      />
    );
  }
  if (report.status === 'sent') {
    return <Banner tone="success" icon={MailCheck} message={message} />;
  }
  if (!needsAddress && !report.lastError) {
    return <Banner tone="info" icon={Mail} message={message} />;
  }
  return (
    <Banner tone="warning" icon={MailWarning} message={message}>
      <Button
        variant="secondary"
        size="medium"
        label={t(needsAddress ? 'reports.addAddress' : 'reports.changeAddress')}
        onPress={() =>
          navigation.navigate('ReportAddress', { siteId: site.id })
        }
      />
    </Banner>
  );
}
