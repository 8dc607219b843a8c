import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../themes';
import { useRefreshControl } from '../layout/useRefreshControl';
import { ListCardCell } from './ListCard';
import { VirtualListCell } from './VirtualListCell';

interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh'
> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?(): Promise<unknown>;
}

/** A list that mounts only its visible rows. Put it in a `Screen` that is not scrollable. */
export function VirtualList<Item>({
  onRefresh,
  ...listProps
}: VirtualListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      CellRendererComponent={VirtualListCell}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // A row inserted at the top must appear, rather than stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      {...listProps}
    />
  );
}

interface CardListProps<Item> extends Omit<
  VirtualListProps<Item>,
  'data' | 'renderItem'
> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** A `VirtualList` drawn as one card. */
export function CardList<Item>({
  items,
  renderRow,
  ...listProps
}: CardListProps<Item>) {
  return (
    <VirtualList
      data={items}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardCell>
      )}
      {...listProps}
    />
  );
}
