import FileText from 'lucide-react-native/icons/file-text';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import type { SiteDocument } from '../../services/documents/documentQueries';
import { useImageUri } from '../../services/media/useImageUri';
import { createThemedStyles } from '../../themes';

/** A landscape sheet of any A size. */
const SHEET_ASPECT_RATIO = Math.SQRT2;

interface DocumentThumbnailProps {
  document: SiteDocument;
  /** `full` takes the width of its parent. */
  size: 'row' | 'full';
}

/** The first page. An icon stands in while the thumbnail is pending or missing. */
export function DocumentThumbnail({
  document: { thumbnailMediaId },
  size,
}: DocumentThumbnailProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, styles[size]]}>
      {thumbnailMediaId ? (
        <ThumbnailImage mediaId={thumbnailMediaId} />
      ) : (
        <FileIcon />
      )}
    </View>
  );
}

function ThumbnailImage({ mediaId }: { mediaId: string }) {
  const uri = useImageUri({ mediaId }).data;
  return uri ? (
    <Image
      source={{ uri }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <FileIcon />
  );
}

function FileIcon() {
  return <Icon icon={FileText} size={26} color="textSecondary" />;
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: SHEET_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  row: { width: 68, borderRadius: 8 },
  full: { width: '100%', borderRadius: 12 },
}));
