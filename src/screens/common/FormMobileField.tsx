import { getCountries, type CountryCode } from 'libphonenumber-js/min';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { countries } from 'countries-list';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  OptionSheet,
  TextField,
  Touchable,
  Typography,
  type TextFieldProps,
} from '../../components';
import { useDevice } from '../../device';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  formatCallingCode,
  type MobileInput,
} from '../../services/auth/contacts';
import { sizes, spacing } from '../../themes';

const countryOptions = getCountries()
  .map(country => ({
    value: country,
    label: countries[country].name,
    description: formatCallingCode(country),
  }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

interface FormMobileFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, MobileInput>;
}

/** A mobile number with its changeable country, bound to a react-hook-form field. */
export function FormMobileField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormMobileFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { country, text }: MobileInput = field.value;
  return (
    <TextField
      ref={field.ref}
      value={text}
      error={fieldState.error?.message}
      inputMode="tel"
      autoComplete="tel"
      leading={
        <CountryButton
          country={country}
          isDisabled={Boolean(textFieldProps.readOnly)}
          onChange={newCountry => field.onChange({ country: newCountry, text })}
        />
      }
      onChangeText={newText => field.onChange({ country, text: newText })}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}

interface CountryButtonProps {
  country: CountryCode;
  isDisabled: boolean;
  onChange(country: CountryCode): void;
}

function CountryButton({ country, isDisabled, onChange }: CountryButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const region = useDevice().locale.getRegion();
  const options = [
    ...countryOptions.filter(option => option.value === region),
    ...countryOptions.filter(option => option.value !== region),
  ];
  const label = `${country} ${formatCallingCode(country)}`;
  return (
    <>
      <Touchable
        aria-label={t('auth.country.button', { country: label })}
        disabled={isDisabled}
        onPress={sheet.open}
        style={styles.countryButton}
      >
        <Typography variant="bodyStrong">{label}</Typography>
        {!isDisabled && <Icon icon={ChevronDown} size={16} />}
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('auth.country.title')}
        searchLabel={t('auth.country.search')}
        options={options}
        selectedValue={country}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countryButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
