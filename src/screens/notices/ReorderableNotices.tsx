import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  IconTile,
  ReorderableList,
  TextTile,
  Touchable,
  Typography,
} from '../../components';
import type { Notice } from '../../services/notices/noticeQueries';
import { spacing } from '../../themes';

interface ReorderableNoticesProps {
  notices: Notice[];
  isDisabled: boolean;
  onReorder(notices: Notice[]): void;
  onEdit(noticeId: string): void;
}

/** Pinned notices always come first, so each of the two groups is reordered by itself. */
export function ReorderableNotices({
  notices,
  isDisabled,
  onReorder,
  onEdit,
}: ReorderableNoticesProps) {
  const { t } = useTranslation();
  const pinnedNotices = notices.filter(notice => notice.pinned);
  const numberedNotices = notices.filter(notice => !notice.pinned);

  const listProps = {
    isDisabled,
    getLabel: (notice: Notice) => notice.text,
    renderItem: ({ id, text, pinned }: Notice, index: number) => (
      <Touchable
        aria-label={pinned ? t('notices.pinnedText', { text }) : text}
        onPress={() => onEdit(id)}
        style={styles.row}
      >
        {pinned ? (
          <IconTile icon={Pin} tone="warning" />
        ) : (
          <TextTile text={String(index + 1)} />
        )}
        <Typography numberOfLines={4}>{text}</Typography>
      </Touchable>
    ),
  };
  return (
    <>
      <Typography variant="secondary" color="textSecondary">
        {t('notices.editorHint')}
      </Typography>
      <ReorderableList
        {...listProps}
        items={pinnedNotices}
        onReorder={items => onReorder([...items, ...numberedNotices])}
      />
      <ReorderableList
        {...listProps}
        items={numberedNotices}
        onReorder={items => onReorder([...pinnedNotices, ...items])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
});
