import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VirtualList, type CardList } from '../../../components';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { spacing } from '../../../themes';

const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 4;
const GAP = spacing.md;

/** Takes the props of a `CardList`, and lays the items out in as many columns as fit their text. */
export function DocumentGrid({
  items,
  renderRow,
  ...listProps
}: ComponentProps<typeof CardList<SiteDocument>>) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / fontScale / MIN_COLUMN_WIDTH);
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);

  // FlashList has no column gap, so each cell takes its share of the gaps as padding.
  function getCellPadding(index: number) {
    const columnIndex = index % columnCount;
    return {
      paddingLeft: (GAP * columnIndex) / columnCount,
      paddingRight: (GAP * (columnCount - 1 - columnIndex)) / columnCount,
    };
  }

  return (
    <VirtualList
      data={items}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, getCellPadding(index)]}>
          {renderRow(item)}
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: GAP },
});
