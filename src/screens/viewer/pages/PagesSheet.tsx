import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, SegmentedControl, Sheet } from '../../../components';
import type { ViewerPage } from '../../../services/viewer/useViewerPage';
import { BookmarkList } from './BookmarkList';
import { GoToPageField } from './GoToPageField';
import { ThumbnailGrid } from './ThumbnailGrid';

const TABS = ['thumbnails', 'bookmarks'] as const;

interface PagesSheetProps {
  page: ViewerPage;
  isOpen: boolean;
  onClose(): void;
}

export function PagesSheet({ page, isOpen, onClose }: PagesSheetProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('thumbnails');

  function goToPage(pageIndex: number) {
    page.sendCommand({ type: 'goToPage', pageIndex });
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('viewer.tools.pages')}
      isScrollable={false}
    >
      <Row wraps gap="md" align="flex-start">
        <View style={styles.control}>
          <GoToPageField pageCount={page.pageCount} onSubmit={goToPage} />
        </View>
        {page.bookmarks.length > 0 && (
          <View style={styles.control}>
            <SegmentedControl
              options={TABS.map(value => ({
                value,
                label: t(`viewer.pages.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        )}
      </Row>
      {tab === 'thumbnails' ? (
        <ThumbnailGrid page={page} onSelect={goToPage} />
      ) : (
        <BookmarkList bookmarks={page.bookmarks} onSelect={goToPage} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The two controls share one line in landscape.
  control: { flexGrow: 1, flexBasis: 240 },
});
