import type { Schemas } from '../api/types';
import type { Site } from '../sites/siteQueries';

export type DocumentCategory = Schemas['DocumentCategory'];
export type DocumentKind = Omit<Schemas['DocumentDetails'], 'title'>;

export const ALL_CATEGORIES = ['plan', 'spec', 'safety'] as const;

/** The categories that each of the two reading screens lists. */
export const categoriesByGroup = {
  plans: ['plan', 'spec'],
  safety: ['safety'],
} as const;

export type DocumentGroup = keyof typeof categoriesByGroup;

export function filterByCategory<Item extends { category: DocumentCategory }>(
  items: Item[],
  ...categories: DocumentCategory[]
): Item[] {
  return items.filter(({ category }) => categories.includes(category));
}

/** Only a safety document can be required. A form keeps the hidden switch's value until it saves. */
export function normalizeKind({
  category,
  required,
}: DocumentKind): DocumentKind {
  return { category, required: required && category === 'safety' };
}

export function canReadPlans({ membership }: Site): boolean {
  return (
    membership.role === 'manager' || membership.inductionState === 'inducted'
  );
}
