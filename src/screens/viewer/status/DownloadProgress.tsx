import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  LinkButton,
  ProgressBar,
  TextRow,
  Typography,
} from '../../../components';
import type { DocumentVersion } from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import { spacing } from '../../../themes';
import { formatFileSize } from '../../../utils/text';
import { FloatingPanel } from '../controls/FloatingPanel';
import { LoadingPreview } from './LoadingPreview';

interface DownloadProgressProps {
  version: DocumentVersion;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

export function DownloadProgress({
  version,
  fraction,
  onCancel,
}: DownloadProgressProps) {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  const title = t('viewer.download.title', {
    name: formatVersionName(version),
  });
  return (
    <LoadingPreview thumbnailMediaId={version.thumbnailMediaId}>
      <View style={[styles.panel, { bottom }]}>
        <FloatingPanel>
          <TextRow
            trailing={
              <LinkButton label={t('common.cancel')} onPress={onCancel} />
            }
          >
            <Typography variant="bodyStrong">{title}</Typography>
            <Typography variant="secondary" color="textSecondary">
              {t('viewer.download.progress', {
                completed: formatFileSize(version.sizeBytes * fraction),
                total: formatFileSize(version.sizeBytes),
              })}
            </Typography>
          </TextRow>
          <ProgressBar fraction={fraction} accessibilityLabel={title} />
        </FloatingPanel>
      </View>
    </LoadingPreview>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
