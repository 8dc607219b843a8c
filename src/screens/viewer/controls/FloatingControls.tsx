import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, FontScaleLimit } from '../../../components';
import type { ViewerPage } from '../../../services/viewer/useViewerPage';
import { spacing } from '../../../themes';
import { MeasureControls } from '../measure/MeasureControls';
import { ComparisonLegend } from '../versions/ComparisonLegend';
import type { ActiveTool } from '../ViewerContext';
import { DocumentStepper } from './DocumentStepper';

interface FloatingControlsProps {
  page: ViewerPage;
  activeTool: ActiveTool | null;
  /** True when no toolbar lies between the document and the home indicator. */
  reachesScreenBottom: boolean;
  onChangeTool(tool: ActiveTool): void;
  onShowPages(): void;
}

/** The controls that lie over the bottom of the document. */
export function FloatingControls({
  page,
  activeTool,
  reachesScreenBottom,
  onChangeTool,
  onShowPages,
}: FloatingControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottom = spacing.md + (reachesScreenBottom ? insets.bottom : 0);
  const position = { page: page.pageIndex + 1, pageCount: page.pageCount };
  return (
    <View style={[styles.container, { bottom }]}>
      <FontScaleLimit>
        {page.failedPageIndexes.includes(page.pageIndex) && (
          <View style={styles.banner}>
            <Banner
              tone="danger"
              icon={TriangleAlert}
              message={t('viewer.damaged.page', position)}
            />
          </View>
        )}
        {page.pageCount > 1 && (
          <View style={styles.pageIndicator}>
            <Button
              variant="secondary"
              size="medium"
              label={t('viewer.pages.indicator', position)}
              accessibilityLabel={t('viewer.pages.position', position)}
              onPress={onShowPages}
            />
          </View>
        )}
        {!activeTool && <DocumentStepper />}
        {activeTool?.name === 'measure' && <MeasureControls page={page} />}
        {activeTool?.name === 'compare' && (
          <ComparisonLegend
            counterpart={activeTool.counterpart}
            onChange={counterpart =>
              onChangeTool({ name: 'compare', counterpart })
            }
          />
        )}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: { width: '100%' },
  pageIndicator: { marginRight: 'auto' },
});
