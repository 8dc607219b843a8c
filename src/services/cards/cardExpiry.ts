import { i18n } from '../../i18n';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../utils/time';
import { limits } from '../api/limits.generated';

/** A card is valid through its expiry date. A null `expiryDate` never expires. */
export function getExpiryStatus(
  expiryDate: CalendarDate | null,
  today: CalendarDate,
): 'valid' | 'expiring' | 'expired' {
  if (expiryDate === null) {
    return 'valid';
  }
  const remainingDays = countDaysBetween(today, expiryDate);
  if (remainingDays < 0) {
    return 'expired';
  }
  return remainingDays <= limits.cardExpiryWarningDays ? 'expiring' : 'valid';
}

/** `Expires 4 Mar 2027`, `Expired 4 Jan 2027` or `Doesn’t expire` */
export function describeExpiry(
  expiryDate: CalendarDate | null,
  today: CalendarDate,
): string {
  if (expiryDate === null) {
    return i18n.t('cards.expiry.never');
  }
  const isExpired = getExpiryStatus(expiryDate, today) === 'expired';
  return i18n.t(isExpired ? 'cards.expiry.past' : 'cards.expiry.future', {
    date: formatDate(expiryDate, 'short'),
  });
}
