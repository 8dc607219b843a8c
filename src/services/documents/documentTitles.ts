import { i18n } from '../../i18n';
import { matchesSearch } from '../../utils/text';
import type { Schemas } from '../api/types';

const SORT_KEY_DIGIT_COUNT = 16;
/** A sheet number such as `A-101`, `S2.01` or `2417-WD-100a`, then a separator and the name. */
const SHEET_TITLE_PATTERN =
  /^((?:\d{2,6}-)?[a-z]{1,3}[-.]?\d{1,4}(?:[-.]\d{1,3})?[a-z]?)(?:[\s:][\s:–—-]*(.*))?$/i;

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

/** Splits `A-101 Ground floor plan` into `A-101` and `Ground floor plan`. */
export function splitTitle(title: string): {
  sheetNumber: string | null;
  name: string;
} {
  const [, sheetNumber, name = ''] = SHEET_TITLE_PATTERN.exec(title) ?? [];
  return sheetNumber
    ? { sheetNumber, name }
    : { sheetNumber: null, name: title };
}

/** `a101` finds `A-101`, because a sheet number is typed without its punctuation. */
export function filterByTitle<Item extends { title: string }>(
  items: Item[],
  searchText: string,
): Item[] {
  if (searchText.trim() === '') {
    return items;
  }
  return items.filter(({ title }) =>
    matchesSearch(searchText, title, title.replace(/[-.]/g, '')),
  );
}

/** Returns a function that finds the only item with a title or, failing that, with its sheet number. */
export function createTitleLookup<Item extends { title: string }>(
  items: Item[],
): (title: string) => Item | undefined {
  const findByWholeTitle = createUniqueLookup(items, buildSortKey);
  const findBySheetNumber = createUniqueLookup(items, buildSheetNumberKey);
  return title => findByWholeTitle(title) ?? findBySheetNumber(title);
}

/** An empty key finds nothing, and neither does a key that several items share. */
function createUniqueLookup<Item extends { title: string }>(
  items: Item[],
  buildKey: (title: string) => string,
) {
  const itemsByKey = new Map<string, Item | undefined>();
  for (const item of items) {
    const key = buildKey(item.title);
    const isAmbiguous = key === '' || itemsByKey.has(key);
    itemsByKey.set(key, isAmbiguous ? undefined : item);
  }
  return (title: string) => itemsByKey.get(buildKey(title));
}

function buildSheetNumberKey(title: string): string {
  return buildSortKey(splitTitle(title).sheetNumber ?? '');
}
