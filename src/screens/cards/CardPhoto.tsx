import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon, LinkButton, Typography } from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { NetworkError } from '../../services/api/errors';
import {
  useImageUri,
  type ImageSource,
} from '../../services/media/useImageUri';
import { createThemedStyles, radii, spacing, useColors } from '../../themes';

const CARD_ASPECT_RATIO = 1.7;

/** `full` takes its parent's width, and `thumbnail` leads a `ListRow`. */
type PhotoSize = 'full' | 'thumbnail';

export function CardPhoto({
  source,
  size = 'full',
}: {
  source: ImageSource;
  size?: PhotoSize;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: uri, failureReason, refetch } = useImageUri(source);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const hasFailed = uri ? uri === undecodableUri : failureReason !== null;

  function retryLoad() {
    setUndecodableUri(undefined);
    refetch();
  }

  if (hasFailed) {
    return (
      <CardPhotoFrame size={size}>
        <Icon icon={ImageOff} size={22} color="textSecondary" />
        {size === 'full' && (
          <>
            <Typography
              variant="secondary"
              color="textSecondary"
              align="center"
            >
              {t(
                failureReason instanceof NetworkError
                  ? 'cards.photo.offline'
                  : 'cards.photo.failed',
              )}
            </Typography>
            <LinkButton label={t('common.tryAgain')} onPress={retryLoad} />
          </>
        )}
      </CardPhotoFrame>
    );
  }
  return (
    <CardPhotoFrame size={size}>
      {uri ? (
        <Image
          accessible={size === 'full'}
          aria-label={size === 'full' ? t('cards.photo.label') : undefined}
          source={{ uri }}
          resizeMode="contain"
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      )}
    </CardPhotoFrame>
  );
}

export function CardPhotoFrame({
  size,
  children,
}: PropsWithChildren<{ size: PhotoSize }>) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout() && size === 'thumbnail';
  return (
    <View
      style={[styles.frame, styles[size], isCompact && styles.compactThumbnail]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  full: {
    width: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    paddingHorizontal: spacing.md,
  },
  thumbnail: { width: 72, height: 48, borderRadius: 8 },
  compactThumbnail: { width: 51, height: 34 },
}));
