import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Icon, Touchable, Typography } from '../../../components';
import { useDevice } from '../../../device';
import type { BoardEntry } from '../../../services/register/boardQueries';
import type { ReminderState } from '../../../services/register/reminders';
import { createThemedStyles, radii, sizes, spacing } from '../../../themes';
import { formatTime } from '../../../utils/time';

/** Breaks the longest label into two lines at the default text size. */
const BUTTON_WIDTH = 104;

interface BoardRowActionProps {
  entry: BoardEntry;
  timeZone: string;
  reminderState: ReminderState;
  onRemind(): void;
}

/** Offers a sign-off request, or a call to someone who cannot be sent one. */
export function BoardRowAction({
  entry: { fullName: name, mobile },
  timeZone,
  reminderState,
  onRemind,
}: BoardRowActionProps) {
  const { t } = useTranslation();
  const { links } = useDevice();
  switch (reminderState.kind) {
    case 'allowed':
      return (
        <ActionButton
          label={t('register.reminder.send')}
          accessibilityLabel={t('register.reminder.sendTo', { name })}
          onPress={onRemind}
        />
      );
    case 'too_soon':
      return (
        <ActionButton
          label={t('register.reminder.nextAt', {
            time: formatTime(reminderState.nextAllowedAt, timeZone),
          })}
        />
      );
    case 'unavailable':
      return mobile ? (
        <ActionButton
          icon={Phone}
          label={t('common.call')}
          accessibilityLabel={t('common.callPerson', { name })}
          onPress={() => links.openDialer(mobile)}
        />
      ) : null;
  }
}

interface ActionButtonProps {
  label: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  /** Without it, the button is disabled. */
  onPress?(): void;
}

function ActionButton({
  label,
  icon,
  accessibilityLabel,
  onPress,
}: ActionButtonProps) {
  const styles = useStyles();
  const width = BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, !onPress && styles.disabledButton, { width }]}
    >
      {icon && <Icon icon={icon} size={16} />}
      <Typography
        variant="captionStrong"
        color={onPress ? 'text' : 'textSecondary'}
        align="center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    maxWidth: 2 * BUTTON_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.outline,
  },
  disabledButton: {
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
}));
