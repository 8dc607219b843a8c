import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { useToday } from '../../hooks/useToday';
import { getExpiryStatus } from '../../services/cards/cardExpiry';
import { countDaysBetween, type CalendarDate } from '../../utils/time';

interface ExpiryBadgeProps {
  expiryDate: CalendarDate | null;
  timeZone: string;
}

/** Marks a card that is near or past its expiry date. It renders nothing for any other. */
export function ExpiryBadge({ expiryDate, timeZone }: ExpiryBadgeProps) {
  const { t } = useTranslation();
  const today = useToday(timeZone);
  const status = getExpiryStatus(expiryDate, today);
  if (expiryDate === null || status === 'valid') {
    return null;
  }
  if (status === 'expired') {
    return (
      <Badge
        tone="danger"
        icon={TriangleAlert}
        label={t('cards.expiry.expired')}
      />
    );
  }
  const count = countDaysBetween(today, expiryDate);
  return (
    <Badge
      tone="warning"
      icon={Clock}
      label={
        count === 0
          ? t('cards.expiry.today')
          : t('cards.expiry.soon', { count })
      }
    />
  );
}
