import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, View } from 'react-native';
import { IconButton, Row, ScreenHeader } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { INDUCTION_STEPS } from '../../../services/induction/inductionDrafts';
import { createThemedStyles, radii, spacing } from '../../../themes';
import { useInduction } from '../InductionContext';
import { useStepNavigation } from './useStepNavigation';

export function StepHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { site } = useInduction();
  const { stepIndex, goBack } = useStepNavigation();
  const isFirstStep = stepIndex === 0;
  const stepLabel = t('induction.stepCount', {
    number: stepIndex + 1,
    total: INDUCTION_STEPS.length,
  });
  useAndroidBackButton(goBack);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(stepLabel),
    [stepLabel],
  );

  const closeButton = (
    <IconButton
      icon={X}
      accessibilityLabel={t('induction.finishLater')}
      onPress={navigation.goBack}
    />
  );
  return (
    <>
      <ScreenHeader
        title={site.name}
        subtitle={stepLabel}
        {...(isFirstStep
          ? { backKind: 'close' }
          : { onBack: goBack, action: closeButton })}
      />
      <Row aria-hidden gap="xs" style={styles.segments}>
        {INDUCTION_STEPS.map((step, index) => (
          <View
            key={step}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </Row>
    </>
  );
}

/** Handles the button while this screen is on top, and leaves it to the navigator otherwise. */
function useAndroidBackButton(onPress: () => void): void {
  const navigation = useStackNavigation();
  const handlePress = useEffectEvent(() => {
    const isFocused = navigation.isFocused();
    if (isFocused) {
      onPress();
    }
    return isFocused;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, []);
}

const useStyles = createThemedStyles(colors => ({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.success },
}));
