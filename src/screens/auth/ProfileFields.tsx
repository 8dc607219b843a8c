import Check from 'lucide-react-native/icons/check';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge, emailInputProps, FormTextField } from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useProfile } from '../../services/profile/profileHooks';
import type { ProfileValues } from '../../services/profile/profileSchema';
import { FormMobileField } from '../common/FormMobileField';

/** A verified contact is read-only here, because changing it needs a code. */
export function ProfileFields({
  form,
}: {
  form: UseFormReturn<ProfileValues>;
}) {
  const { t } = useTranslation();
  const { isMobileVerified, isEmailVerified } = useProfile();
  const { control, setFocus } = form;
  const verifiedLabel = t('auth.profile.verified');
  // In a compact layout, the badge would leave no room for the contact.
  const verifiedProps = useIsCompactLayout()
    ? { hint: verifiedLabel }
    : { trailing: <Badge tone="success" icon={Check} label={verifiedLabel} /> };
  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('auth.profile.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() =>
          setFocus(isMobileVerified ? 'company' : 'mobile')
        }
      />
      <FormMobileField
        control={control}
        name="mobile"
        label={t('auth.mobile')}
        readOnly={isMobileVerified}
        {...(isMobileVerified && verifiedProps)}
      />
      <FormTextField
        control={control}
        name="company"
        label={t('auth.profile.company')}
        hint={t('auth.profile.companyHint')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('trade')}
      />
      <FormTextField
        control={control}
        name="trade"
        label={t('auth.profile.trade')}
        placeholder={t('auth.profile.tradePlaceholder')}
        enterKeyHint={isEmailVerified ? 'done' : 'next'}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={
          isEmailVerified ? t('auth.email') : t('auth.profile.optionalEmail')
        }
        readOnly={isEmailVerified}
        {...(isEmailVerified && verifiedProps)}
        enterKeyHint="done"
        {...emailInputProps}
      />
    </>
  );
}
