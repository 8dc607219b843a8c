import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Row, Typography } from '../../../components';
import { useImageUri } from '../../../services/media/useImageUri';
import { createThemedStyles, radii, spacing, useColors } from '../../../themes';

interface LoadingPreviewProps {
  thumbnailMediaId: string | null;
  /** Replaces the spinner. */
  children?: ReactNode;
}

/** The server's thumbnail, dimmed, in place of a document that is not ready. */
export function LoadingPreview({
  thumbnailMediaId,
  children,
}: LoadingPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      {thumbnailMediaId !== null && <Thumbnail mediaId={thumbnailMediaId} />}
      {children ?? (
        <Row gap="md" style={styles.spinner}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Typography variant="secondaryStrong">
            {t('viewer.opening')}
          </Typography>
        </Row>
      )}
    </View>
  );
}

function Thumbnail({ mediaId }: { mediaId: string }) {
  const styles = useStyles();
  const uri = useImageUri({ mediaId }).data;
  return uri ? (
    <Image
      source={{ uri }}
      resizeMode="contain"
      style={[StyleSheet.absoluteFill, styles.thumbnail]}
    />
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  thumbnail: { opacity: 0.5 },
  spinner: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
