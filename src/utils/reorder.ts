export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

/** The index of the last row whose middle the row at `fromIndex` passes when dragged by `offsetY`. */
export function getDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offsetY: number,
): number {
  'worklet';
  const direction = offsetY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offsetY);
  let index = fromIndex;
  let nextHeight = rowHeights[index + direction];
  while (nextHeight !== undefined && remainingDistance > nextHeight / 2) {
    remainingDistance -= nextHeight;
    index += direction;
    nextHeight = rowHeights[index + direction];
  }
  return index;
}
