import { i18n } from '../../i18n';
import type { Schemas } from '../api/types';

const SORT_KEY_DIGIT_COUNT = 16;

/** Sorts in natural order: `A-2` comes before `A-10`, and `A2` beside `A-2`. */
export function sortByTitle<Item extends { title: string }>(
  items: Item[],
): Item[] {
  // On Hermes each Intl.Collator comparison is a call into the platform, too slow for 2,000 titles.
  return items
    .map(item => ({ item, key: buildSortKey(item.title) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

function buildSortKey(title: string): string {
  const unaccentedTitle = title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  const tokens = unaccentedTitle.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
  return tokens
    .join(' ')
    .replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

/** `Rev C`, or `Version 3` when the upload has no revision label. */
export function formatVersionName({
  revisionLabel,
  version,
}: Pick<Schemas['DocumentVersion'], 'revisionLabel' | 'version'>): string {
  return revisionLabel === null
    ? i18n.t('documents.versionNumber', { version })
    : i18n.t('documents.revision', { label: revisionLabel });
}
