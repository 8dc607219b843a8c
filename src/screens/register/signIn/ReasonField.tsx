import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Row, TextField } from '../../../components';
import { limits } from '../../../services/api/limits.generated';
import type { AttendeeValues } from '../../../services/register/attendeeSchema';

/** A preset fills in the text, which can then be edited. */
export function ReasonField({
  presets,
  control,
}: {
  presets: string[];
  control: Control<AttendeeValues>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <TextField
        ref={field.ref}
        label={t('register.signIn.reason')}
        placeholder={
          presets.length > 0
            ? t('register.signIn.reasonPlaceholder')
            : undefined
        }
        value={field.value}
        error={fieldState.error?.message}
        characterLimit={limits.reasonLength}
        enterKeyHint="done"
        onChangeText={field.onChange}
      />
      <Row gap="sm" wraps>
        {presets.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={preset === field.value}
            onPress={() => field.onChange(preset)}
          />
        ))}
      </Row>
    </>
  );
}
