import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

interface CardAlertBadgeProps {
  expiredCardCount: number;
  expiringCardCount: number;
}

/** States the more urgent of the two counts. Renders nothing when both are 0. */
export function CardAlertBadge({
  expiredCardCount,
  expiringCardCount,
}: CardAlertBadgeProps) {
  const { t } = useTranslation();
  if (expiredCardCount > 0) {
    return (
      <Badge
        tone="danger"
        label={t('people.expiredCount', { count: expiredCardCount })}
      />
    );
  }
  if (expiringCardCount > 0) {
    return (
      <Badge
        tone="warning"
        label={t('people.expiringCount', { count: expiringCardCount })}
      />
    );
  }
  return null;
}
