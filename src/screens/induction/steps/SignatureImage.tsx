import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useImageUri } from '../../../services/media/useImageUri';

/** Fills its parent, which must have the `paper` background. */
export function SignatureImage({ path }: { path: string }) {
  const { t } = useTranslation();
  const uri = useImageUri({ path }).data;
  return uri ? (
    <Image
      accessible
      aria-label={t('induction.signature.label')}
      source={{ uri }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
