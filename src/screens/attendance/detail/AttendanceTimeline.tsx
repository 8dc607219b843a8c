import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, SectionTitle } from '../../../components';
import type { Schemas } from '../../../services/api/types';
import type { AttendanceDetail } from '../../../services/attendance/attendanceQueries';
import { describeEvent } from '../../../services/attendance/describeEvent';
import type { Tone } from '../../../themes';

const tilesByKind: Record<
  Schemas['AttendanceEventKind'],
  { icon: LucideIcon; tone: Tone }
> = {
  signed_in: { icon: LogIn, tone: 'success' },
  signed_off: { icon: LogOut, tone: 'success' },
  departure_reported: { icon: LogOut, tone: 'neutral' },
  closed_overdue: { icon: Clock, tone: 'warning' },
  closed_superseded: { icon: Clock, tone: 'warning' },
  closed_received_late: { icon: Clock, tone: 'warning' },
  closed_account_deleted: { icon: Clock, tone: 'warning' },
  corrected: { icon: Pencil, tone: 'info' },
  voided: { icon: Ban, tone: 'danger' },
  reminder_sent: { icon: MessageSquareText, tone: 'neutral' },
  reminder_failed: { icon: MessageSquareX, tone: 'danger' },
};

export function AttendanceTimeline({
  detail: { attendance, events },
}: {
  detail: AttendanceDetail;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('attendance.timeline.title')} />
      <ListCard>
        {events.map(event => {
          const { title, lines } = describeEvent(event, attendance);
          return (
            <ListRow
              key={event.id}
              leading={<IconTile shape="round" {...tilesByKind[event.kind]} />}
              title={title}
              subtitle={lines.join('\n')}
            />
          );
        })}
      </ListCard>
    </>
  );
}
