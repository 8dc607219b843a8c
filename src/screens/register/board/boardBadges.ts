import { i18n } from '../../../i18n';
import type { BoardEntry } from '../../../services/register/boardQueries';
import type { Tone } from '../../../themes';
import { formatTime } from '../../../utils/time';

interface BoardBadge {
  label: string;
  tone: Tone;
}

/** What a manager should know about one person on site, the most serious first. */
export function listBoardBadges(
  entry: BoardEntry,
  timeZone: string,
): BoardBadge[] {
  const { hasSafetyCard, licenceCount } = entry.expiredCards;
  const badges: BoardBadge[] = [];
  if (hasSafetyCard) {
    badges.push({
      tone: 'danger',
      label: i18n.t('register.badges.safetyCardExpired'),
    });
  }
  if (licenceCount > 0) {
    badges.push({
      tone: 'danger',
      label: i18n.t('register.badges.licenceExpired', { count: licenceCount }),
    });
  }
  if (entry.inductionState !== 'inducted') {
    badges.push({
      tone: 'warning',
      label: i18n.t(`register.badges.${entry.inductionState}`),
    });
  }
  if (entry.hasClockWarning) {
    badges.push({
      tone: 'warning',
      label: i18n.t('register.badges.clockWarning'),
    });
  }
  if (entry.isUnsent) {
    badges.push({ tone: 'info', label: i18n.t('register.badges.unsent') });
  }
  return badges.concat(getReminderBadge(entry, timeZone) ?? []);
}

function getReminderBadge(
  { lastSmsStatus, lastReminderAt, reminderQuota }: BoardEntry,
  timeZone: string,
): BoardBadge | null {
  if (lastSmsStatus === 'failed') {
    return { tone: 'danger', label: i18n.t('register.badges.reminderFailed') };
  }
  if (lastSmsStatus === 'queued') {
    return {
      tone: 'warning',
      label: i18n.t('register.badges.reminderUnconfirmed'),
    };
  }
  if (!lastReminderAt) {
    return null;
  }
  const label =
    reminderQuota.remainingCount === 0
      ? i18n.t('register.badges.reminderLimitReached')
      : i18n.t('register.badges.reminded', {
          time: formatTime(lastReminderAt, timeZone),
        });
  return { tone: 'neutral', label };
}
