import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Divider,
  Touchable,
  Typography,
  VirtualList,
} from '../../../components';
import type { Bookmark } from '../../../services/viewer/messages';
import { sizes, spacing } from '../../../themes';

const MAX_INDENT_DEPTH = 3;

interface BookmarkListProps {
  bookmarks: Bookmark[];
  onSelect(pageIndex: number): void;
}

export function BookmarkList({ bookmarks, onSelect }: BookmarkListProps) {
  const { t } = useTranslation();
  return (
    <VirtualList
      data={bookmarks}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: { title, pageIndex, depth } }) => (
        <Touchable
          onPress={() => onSelect(pageIndex)}
          style={[
            styles.row,
            { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg },
          ]}
        >
          <Column fills>
            <Typography variant={depth === 0 ? 'bodyStrong' : 'body'}>
              {title}
            </Typography>
          </Column>
          <Typography variant="secondary" color="textSecondary">
            {t('viewer.pages.page', { page: pageIndex + 1 })}
          </Typography>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
