import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { Touchable, Typography, VirtualList } from '../../../components';
import type { ViewerPage } from '../../../services/viewer/useViewerPage';
import { createThemedStyles, radii, spacing } from '../../../themes';

const PORTRAIT_COLUMN_COUNT = 3;
const LANDSCAPE_COLUMN_COUNT = 5;

interface ThumbnailGridProps {
  page: ViewerPage;
  onSelect(pageIndex: number): void;
}

/** Asks the viewer page for the thumbnails that are in view, and for no others. */
export function ThumbnailGrid({ page, onSelect }: ThumbnailGridProps) {
  const { pageCount, thumbnailUrisByPageIndex, sendCommand } = page;
  const { width, height } = useWindowDimensions();
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const allIndexes = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index),
    [pageCount],
  );

  useEffect(() => {
    sendCommand({
      type: 'renderThumbnails',
      pageIndexes: visibleIndexes.filter(
        index => !thumbnailUrisByPageIndex[index],
      ),
    });
    return () => sendCommand({ type: 'renderThumbnails', pageIndexes: [] });
  }, [visibleIndexes, thumbnailUrisByPageIndex, sendCommand]);

  return (
    <VirtualList
      data={allIndexes}
      numColumns={
        width > height ? LANDSCAPE_COLUMN_COUNT : PORTRAIT_COLUMN_COUNT
      }
      initialScrollIndex={page.pageIndex}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIndexes(viewableItems.map(({ item }) => item))
      }
      renderItem={({ item: pageIndex }) => (
        <Thumbnail
          pageNumber={pageIndex + 1}
          uri={thumbnailUrisByPageIndex[pageIndex]}
          isCurrent={pageIndex === page.pageIndex}
          onPress={() => onSelect(pageIndex)}
        />
      )}
    />
  );
}

interface ThumbnailProps {
  pageNumber: number;
  uri: string | undefined;
  isCurrent: boolean;
  onPress(): void;
}

function Thumbnail({ pageNumber, uri, isCurrent, onPress }: ThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={t('viewer.pages.page', { page: pageNumber })}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.frame, isCurrent && styles.currentFrame]}>
        {uri ? (
          <Image source={{ uri }} resizeMode="contain" style={styles.image} />
        ) : null}
      </View>
      <Typography
        variant="secondaryStrong"
        color={isCurrent ? 'success' : 'textSecondary'}
        align="center"
      >
        {pageNumber}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: { gap: spacing.xs, padding: spacing.xs },
  frame: {
    aspectRatio: 1,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  currentFrame: { borderColor: colors.primary },
  image: { flex: 1 },
}));
