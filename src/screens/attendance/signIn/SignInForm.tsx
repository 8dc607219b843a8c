import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Card,
  Column,
  Row,
  Screen,
  ScreenHeader,
  Typography,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useNow } from '../../../hooks/useNow';
import { useRevisionQuery } from '../../../services/sites/siteHooks';
import type { Site } from '../../../services/sites/siteQueries';
import { formatTime } from '../../../utils/time';
import { SiteUpdatesPrompt } from '../../induction/SiteUpdatesPrompt';
import { ReasonFields } from './ReasonFields';
import { SignInFooter } from './SignInFooter';
import { useSignInForm } from './useSignInForm';

export function SignInForm({
  site,
  siteCard,
}: {
  site: Site;
  siteCard: ReactNode;
}) {
  const { t } = useTranslation();
  const form = useSignInForm(site);
  return (
    <Screen
      header={
        <ScreenHeader backKind="close" title={t('attendance.signIn.title')} />
      }
      footer={<SignInFooter siteId={site.id} form={form} />}
    >
      {siteCard}
      <ArrivalTimeCard timeZone={site.timeZone} />
      <SiteUpdatesPrompt site={site} />
      <PinnedNotices siteId={site.id} />
      <ReasonFields presets={site.reasonPresets} form={form} />
    </Screen>
  );
}

function ArrivalTimeCard({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  return (
    <Card accessible>
      <Row justify="space-between" gap="sm" wraps>
        <Column>
          <Typography variant="secondary" color="textSecondary">
            {t('attendance.arrivalTime')}
          </Typography>
          <Typography variant={isCompact ? 'title' : 'display'}>
            {formatTime(now, timeZone)}
          </Typography>
        </Column>
        <Badge icon={Lock} label={t('attendance.signIn.automatic')} />
      </Row>
    </Card>
  );
}

function PinnedNotices({ siteId }: { siteId: string }) {
  const notices = useRevisionQuery(siteId).data?.notices ?? [];
  return notices
    .filter(notice => notice.pinned)
    .map(notice => (
      <Banner key={notice.id} tone="warning" icon={Pin} message={notice.text} />
    ));
}
