import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Banner, Typography } from '../../components';
import type { Notice } from '../../services/notices/noticeQueries';

/** Shows what another manager did to the notice. No `latestNotice` means that they deleted it. */
export function NoticeConflictBanner({
  latestNotice,
}: {
  latestNotice: Notice | undefined;
}) {
  const { t } = useTranslation();
  if (!latestNotice) {
    return (
      <Banner
        tone="warning"
        icon={Users}
        message={t('notices.form.deletedConcurrently')}
      />
    );
  }
  const { text, pinned } = latestNotice;
  return (
    <Banner tone="warning" icon={Users} message={t('notices.form.conflict')}>
      <Typography selectable>
        {pinned ? t('notices.pinnedText', { text }) : text}
      </Typography>
    </Banner>
  );
}
