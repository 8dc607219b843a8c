import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';
import type { RollCallPerson } from './rollCallQueries';

/** `4 not seen`, `All safe` or, for an empty list, `No names`. */
export function describeResult(
  notSeenCount: number,
  safeCount: number,
): string {
  if (notSeenCount > 0) {
    return i18n.t('rollCalls.notSeenCount', { count: notSeenCount });
  }
  return i18n.t(
    safeCount > 0 ? 'rollCalls.everyoneSafe' : 'rollCalls.nobodyListed',
  );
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
