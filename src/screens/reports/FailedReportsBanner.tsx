import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  Column,
  InlineError,
  useShowToast,
} from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { describeError } from '../../services/api/describeError';
import { useResendReports } from '../../services/reports/reportHooks';

interface FailedReportsBannerProps {
  siteId: string;
  /** Without it, Resend applies to every failed report of the site. */
  inductionId?: string;
  count: number;
  message: string;
}

export function FailedReportsBanner({
  siteId,
  inductionId,
  count,
  message,
}: FailedReportsBannerProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const resend = useResendReports(siteId, inductionId);
  return (
    <Banner tone="danger" icon={MailX} message={message}>
      <Column gap="sm">
        <ButtonRow>
          <Button
            variant="secondary"
            size="medium"
            label={t('reports.changeAddress')}
            onPress={() => navigation.navigate('ReportAddress', { siteId })}
          />
          <Button
            variant="secondary"
            size="medium"
            label={t('reports.resend', { count })}
            isLoading={resend.isPending}
            onPress={() =>
              resend.mutate(undefined, {
                onSuccess: () => showToast(t('reports.requeued', { count })),
              })
            }
          />
        </ButtonRow>
        <InlineError message={describeError(resend.error)} />
      </Column>
    </Banner>
  );
}
