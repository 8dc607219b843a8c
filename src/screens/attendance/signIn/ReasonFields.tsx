import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, Row, SectionTitle, TextField } from '../../../components';
import { limits } from '../../../services/api/limits.generated';
import type { SignInFormState } from './useSignInForm';

export function ReasonFields({
  presets,
  form,
}: {
  presets: string[];
  form: SignInFormState;
}) {
  const { t } = useTranslation();
  const { reason, setReason } = form;
  const hasPresets = presets.length > 0;

  function selectPreset(text: string) {
    Keyboard.dismiss();
    setReason({ text, isPreset: true });
  }

  return (
    <>
      <SectionTitle title={t('attendance.signIn.reasonTitle')} />
      {hasPresets && (
        <Row
          role="radiogroup"
          aria-label={t('attendance.signIn.reasonTitle')}
          gap="sm"
          wraps
        >
          {presets.map(preset => (
            <Chip
              key={preset}
              role="radio"
              label={preset}
              isSelected={reason.isPreset && reason.text === preset}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </Row>
      )}
      <TextField
        isLabelHidden
        label={t('attendance.signIn.reasonLabel')}
        placeholder={t(
          hasPresets
            ? 'attendance.signIn.otherReasonPlaceholder'
            : 'attendance.signIn.reasonPlaceholder',
        )}
        value={reason.isPreset ? '' : reason.text}
        characterLimit={limits.reasonLength}
        error={
          form.isReasonTooLong
            ? t('errors.api.too_long', { limit: limits.reasonLength })
            : undefined
        }
        enterKeyHint="done"
        onChangeText={text => setReason({ text, isPreset: false })}
      />
    </>
  );
}
