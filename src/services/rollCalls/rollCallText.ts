import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';
import type { RollCallPerson, RollCallSummary } from './rollCallQueries';

/** `4 not seen` or `All safe`. Without a list, who is missing is unknown, so it gives `8 safe`. */
export function describeResult({
  notSeenCount,
  safeCount,
  listedAt,
}: Pick<RollCallSummary, 'notSeenCount' | 'safeCount' | 'listedAt'>): string {
  if (notSeenCount > 0) {
    return i18n.t('rollCalls.notSeenCount', { count: notSeenCount });
  }
  return listedAt && safeCount > 0
    ? i18n.t('rollCalls.everyoneSafe')
    : i18n.t('rollCalls.safeCount', { count: safeCount });
}

/** `Metro Timber · visitor` */
export function describePerson({
  company,
  kind,
  isNoLongerListed,
}: RollCallPerson): string {
  return joinDetails(
    company,
    kind !== 'member' && i18n.t(`rollCalls.${kind}`),
    isNoLongerListed && i18n.t('rollCalls.noLongerListed'),
  );
}
