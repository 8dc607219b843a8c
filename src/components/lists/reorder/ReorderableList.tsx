import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { moveItem } from '../../../utils/reorder';
import { DraggableRow, ROW_GAP, type Drag } from './DraggableRow';
import { MoveSheet } from './MoveSheet';

interface ReorderableListProps<Item> {
  items: Item[];
  isDisabled: boolean;
  getLabel(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  onReorder(items: Item[]): void;
}

/** Cards that are reordered by dragging a handle, or by tapping it and choosing a move. */
export function ReorderableList<Item extends { id: string }>({
  items,
  isDisabled,
  getLabel,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>) {
  const drag = useSharedValue<Drag | null>(null);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const [selection, setSelection] = useState({ index: 0, label: '' });
  const moveSheet = useDisclosure();
  // A dropped row keeps its offset until the new order renders, so that it does not jump back first.
  useLayoutEffect(() => drag.set(null), [drag, items]);

  if (items.length === 0) {
    return null;
  }
  const rowHeights = items.map(item => heightsById[item.id] ?? 0);
  const moveRow = (fromIndex: number, toIndex: number) =>
    onReorder(moveItem(items, fromIndex, toIndex));

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <DraggableRow
          key={item.id}
          index={index}
          label={getLabel(item)}
          rowHeights={rowHeights}
          drag={drag}
          isDisabled={isDisabled}
          onMeasure={height =>
            setHeightsById(heights => ({ ...heights, [item.id]: height }))
          }
          onDrop={moveRow}
          onPressHandle={() => {
            setSelection({ index, label: getLabel(item) });
            moveSheet.open();
          }}
        >
          {renderItem(item, index)}
        </DraggableRow>
      ))}
      <MoveSheet
        {...selection}
        itemCount={items.length}
        isOpen={moveSheet.isOpen}
        onMove={moveRow}
        onClose={moveSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -ROW_GAP },
});
