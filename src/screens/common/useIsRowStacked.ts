import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const MAX_INLINE_NAME_LENGTH = 28;

/** Whether `name` needs its row's full width, with the row's buttons below it. */
export function useIsRowStacked(name: string): boolean {
  return useIsCompactLayout() || name.length > MAX_INLINE_NAME_LENGTH;
}
