import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  Button,
  FooterHint,
  InlineError,
  ListRow,
  Sheet,
  useShowToast,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeError } from '../../../services/api/describeError';
import { formatContact } from '../../../services/auth/contacts';
import { useSendReminder } from '../../../services/register/boardHooks';
import type {
  Board,
  BoardEntry,
} from '../../../services/register/boardQueries';
import type { Site } from '../../../services/sites/siteQueries';
import { CallButton } from '../../common/CallButton';

interface ReminderSheetProps {
  isOpen: boolean;
  onClose(): void;
  site: Site;
  board: Board;
  /** As listed when the sheet opened. They may have left `board` since. */
  recipient: BoardEntry;
}

export function ReminderSheet({
  isOpen,
  onClose,
  site,
  board,
  recipient,
}: ReminderSheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const reminder = useSendReminder(site.id);
  const { attendanceId, fullName: name, mobile } = recipient;
  const currentEntry = board.entries.find(
    entry => entry.attendanceId === attendanceId,
  );
  const errorMessage =
    reminder.data?.status === 'failed'
      ? t('register.reminder.failed')
      : describeError(reminder.error);

  function sendReminder() {
    reminder.mutate(attendanceId, {
      onSuccess({ status }) {
        if (status !== 'failed') {
          showToast(t(`register.reminder.${status}`, { name }));
          onClose();
        }
      },
    });
  }

  const footer = (
    <>
      {errorMessage ? (
        <InlineError message={errorMessage} />
      ) : (
        <ReminderHint entry={currentEntry} />
      )}
      <Button
        label={t('register.reminder.confirm')}
        isDisabled={!currentEntry}
        isLoading={reminder.isPending}
        onPress={sendReminder}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={reminder.reset}
      title={t('register.reminder.title')}
      footer={footer}
    >
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={mobile ? formatContact(mobile) : undefined}
        action={mobile ? <CallButton name={name} mobile={mobile} /> : null}
      />
      <Banner
        tone="neutral"
        icon={MessageSquareText}
        message={t('register.reminder.preview', { siteName: site.name })}
      />
    </Sheet>
  );
}

function ReminderHint({ entry }: { entry: BoardEntry | undefined }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!entry) {
    return <FooterHint text={t('errors.api.not_on_site')} />;
  }
  const count = entry.reminderQuota.remainingCount;
  return (
    <FooterHint
      text={
        isOnline
          ? t('register.reminder.remaining', { count })
          : t('errors.offline')
      }
    />
  );
}
