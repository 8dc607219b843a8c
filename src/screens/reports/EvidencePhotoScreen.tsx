import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  FooterHint,
  Screen,
  ScreenHeader,
  ZoomableImage,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useImageUri } from '../../services/media/useImageUri';
import { ColorSchemeContext, colorsByScheme, spacing } from '../../themes';
import { QueryContent } from '../common/QueryContent';

export function EvidencePhotoScreen({ route }: ScreenProps<'EvidencePhoto'>) {
  const { mediaId, title, subtitle } = route.params;
  const { t } = useTranslation();
  const query = useImageUri({ mediaId });
  return (
    <ColorSchemeContext value="dark">
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader backKind="close" title={title} subtitle={subtitle} />
        }
        footer={
          query.isSuccess && <FooterHint text={t('reports.photo.hint')} />
        }
      >
        <QueryContent
          query={query}
          errorTitle={t('reports.photo.loadFailed')}
          showsDataAge={false}
          skeleton={
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colorsByScheme.dark.textSecondary}
              style={styles.photo}
            />
          }
        >
          {uri => (
            <View style={styles.photo}>
              <ZoomableImage
                uri={uri}
                accessibilityLabel={t('reports.photo.label', { title })}
              />
            </View>
          )}
        </QueryContent>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, marginHorizontal: -spacing.lg },
});
