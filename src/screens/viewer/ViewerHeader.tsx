import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconButton,
  InlineError,
  Row,
  ScreenHeader,
  Touchable,
  Typography,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatVersionName } from '../../services/documents/documentTitles';
import { useSaveCopy } from '../../services/viewer/useSaveCopy';
import { sizes, spacing } from '../../themes';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { useViewer } from './ViewerContext';

interface ViewerHeaderProps {
  /** Undefined until the file is on the phone. */
  filePath: string | undefined;
  onShowVersions(): void;
}

export function ViewerHeader({ filePath, onShowVersions }: ViewerHeaderProps) {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { site, document, version, currentVersion, checkedAt } = viewer;
  const saveCopy = useSaveCopy(viewer);
  const time = formatRecentTime(checkedAt, site.timeZone, useNow());
  const isCurrent =
    !viewer.isDeleted && version.versionId === currentVersion.versionId;
  const status = joinDetails(
    formatVersionName(version),
    isCurrent && t('viewer.currentAt', { time }),
  );
  const saveButton = filePath !== undefined && (
    <IconButton
      icon={Share2}
      accessibilityLabel={t('viewer.saveCopy')}
      isLoading={saveCopy.isPending}
      onPress={() => saveCopy.mutate(filePath)}
    />
  );
  return (
    <>
      <ScreenHeader action={saveButton}>
        <Touchable
          aria-label={t('viewer.versions.open', {
            title: document.title,
            status,
          })}
          onPress={onShowVersions}
          style={styles.title}
        >
          <Row gap="xs" justify="center">
            <Typography variant="bodyStrong" numberOfLines={1}>
              {document.title}
            </Typography>
            <Icon icon={ChevronDown} size={16} color="textSecondary" />
          </Row>
          <Typography
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={2}
          >
            {status}
          </Typography>
        </Touchable>
      </ScreenHeader>
      {saveCopy.isError && (
        <View style={styles.error}>
          <InlineError message={t('viewer.saveCopyFailed')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
