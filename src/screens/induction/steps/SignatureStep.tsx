import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Button,
  InlineError,
  Row,
  Screen,
  Typography,
} from '../../../components';
import { useDevice } from '../../../device';
import { useIsTallWindow } from '../../../hooks/useIsTallWindow';
import { useToday } from '../../../hooks/useToday';
import { useProfile } from '../../../services/profile/profileHooks';
import {
  colorsByScheme,
  createThemedStyles,
  radii,
  spacing,
} from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { formatDate } from '../../../utils/time';
import { useInduction } from '../InductionContext';
import { SignatureImage } from './SignatureImage';
import { StepHeader } from './StepHeader';
import { OfflineBanner, StepTitle } from './StepScreen';
import { useSignatureInput } from './useSignatureInput';

/** Below this, the declaration and a full-height pad do not both fit. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function SignatureStep() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SignaturePad } = useDevice().components;
  const { site, answers } = useInduction();
  const signerLine = joinDetails(
    useProfile().fullName,
    formatDate(useToday(site.timeZone)),
  );
  const input = useSignatureInput();
  const isTall = useIsTallWindow(MIN_TALL_WINDOW_HEIGHT);

  const footer = (
    <>
      <InlineError message={input.error} />
      <Row gap="md">
        <Button
          fillsRow
          variant="secondary"
          label={t('induction.signature.clear')}
          onPress={input.clearSignature}
        />
        <Button
          fillsRow
          label={t('common.confirm')}
          isDisabled={input.isBlank}
          isLoading={input.isSaving}
          onPress={input.confirmSignature}
        />
      </Row>
    </>
  );
  // Only the text scrolls: a scroll view around the pad would take its vertical strokes.
  return (
    <Screen isScrollable={false} header={<StepHeader />} footer={footer}>
      <ScrollView
        bounces={false}
        style={styles.text}
        contentContainerStyle={styles.textContent}
      >
        {isTall && <OfflineBanner />}
        <StepTitle
          title={t('induction.signature.title')}
          description={t('induction.signature.declaration', {
            site: site.name,
          })}
        />
      </ScrollView>
      <View style={[styles.paper, isTall && styles.tallPaper]}>
        <View style={styles.pad}>
          {answers.signature ? (
            <SignatureImage path={answers.signature.path} />
          ) : (
            <SignaturePad
              ref={input.padRef}
              onStrokeEnd={input.handleStrokeEnd}
            />
          )}
        </View>
        <View style={styles.signatureLine}>
          <Typography
            variant="secondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.2}
            style={styles.caption}
          >
            {input.isBlank ? t('induction.signature.incomplete') : signerLine}
          </Typography>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  text: { flexGrow: 0 },
  textContent: { gap: spacing.md },
  // The height is fixed, because resizing the pad's canvas would disturb a drawn signature.
  paper: {
    height: 176,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  tallPaper: { height: 310 },
  pad: { flex: 1 },
  // The paper is white in both themes, so what lies on it uses the light colours.
  signatureLine: {
    marginHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderColor: colorsByScheme.light.border,
  },
  caption: { color: colorsByScheme.light.textSecondary },
}));
