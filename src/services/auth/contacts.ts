import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import * as yup from 'yup';
import { i18n } from '../../i18n';

const DEFAULT_COUNTRY = 'AU';
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export type ContactKind = 'mobile' | 'email';

/** A mobile number as it is being typed. */
export interface MobileInput {
  country: CountryCode;
  text: string;
}

/** Builds the input for `mobile`, or an empty one for the phone's `region`. */
export function createMobileInput(
  mobile: string | null,
  region: string,
): MobileInput {
  const number = mobile ? parsePhoneNumberFromString(mobile) : undefined;
  if (number?.country) {
    return { country: number.country, text: number.formatNational() };
  }
  return {
    country: isSupportedCountry(region) ? region : DEFAULT_COUNTRY,
    text: mobile ?? '',
  };
}

/** Converts `input` to E.164, the only form that the API takes. An invalid number gives ''. */
export function toE164({ country, text }: MobileInput): string {
  const number = parsePhoneNumberFromString(text, country);
  return number?.isValid() ? number.number : '';
}

export function formatCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Groups the digits of a mobile number with no-break spaces. An e-mail address is returned unchanged. */
export function formatContact(contact: string): string {
  const number = contact.includes('@')
    ? undefined
    : parsePhoneNumberFromString(contact);
  return number?.formatInternational().replaceAll(' ', '\u00a0') ?? contact;
}

export const optionalMobileSchema = yup
  .mixed<MobileInput>()
  .required()
  .test(
    'valid',
    i18n.t('errors.api.invalid_mobile'),
    input => input.text.trim() === '' || toE164(input) !== '',
  );

export const mobileSchema = optionalMobileSchema.test(
  'present',
  i18n.t('auth.mobileRequired'),
  input => input.text.trim() !== '',
);

export const optionalEmailSchema = yup
  .string()
  .defined()
  .trim()
  .lowercase()
  .matches(EMAIL_PATTERN, {
    message: i18n.t('errors.api.invalid_email'),
    excludeEmptyString: true,
  });

export const emailSchema = optionalEmailSchema.required(
  i18n.t('errors.api.invalid_email'),
);
