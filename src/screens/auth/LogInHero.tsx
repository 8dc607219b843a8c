import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CraneIllustration,
  Row,
  StatusCard,
  TallyMark,
  Typography,
} from '../../components';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { spacing } from '../../themes';

/** On a shorter screen, or with larger text, the picture would push the form out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

export function LogInHero() {
  const { t } = useTranslation();
  const isTall = useIsTallWindow(MIN_HEIGHT_FOR_ILLUSTRATION);
  return (
    <StatusCard style={styles.card}>
      <Row gap="md">
        <TallyMark size={44} />
        <Typography variant="heading" color="textInverse">
          {t('common.appName')}
        </Typography>
      </Row>
      <Typography
        role="heading"
        variant={isTall ? 'title' : 'heading'}
        color="textInverse"
        style={isTall && styles.largeSlogan}
      >
        {t('auth.slogan')}
      </Typography>
      {isTall && (
        <View style={styles.illustration}>
          <CraneIllustration width={310} lineColor="textInverseSecondary" />
        </View>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: -spacing.sm,
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: 32,
  },
  largeSlogan: { marginVertical: spacing.md, fontSize: 32, lineHeight: 39 },
  illustration: { alignItems: 'center', marginBottom: 2 - spacing.xl },
});
