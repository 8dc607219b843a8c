import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useDevice } from '../../device';
import { describeError } from '../../services/api/describeError';
import {
  createMobileInput,
  emailSchema,
  mobileSchema,
  toE164,
  type ContactKind,
  type MobileInput,
} from '../../services/auth/contacts';
import { useEnsureCodeSent } from '../../services/auth/loginHooks';

export type ContactForm = ReturnType<typeof useContactForm>;

/** Each schema checks one field. The other keeps what was typed, for when the user switches back. */
const schemasByKind = {
  mobile: yup.object({ mobile: mobileSchema, email: yup.string().defined() }),
  email: yup.object({
    mobile: yup.mixed<MobileInput>().required(),
    email: emailSchema,
  }),
};

/** A form that sends a one-time code to a mobile number or an e-mail address. */
export function useContactForm(
  kind: ContactKind,
  onCodeSent: (contact: string) => void,
  initialContacts?: Record<ContactKind, string | null>,
) {
  const { locale } = useDevice();
  const sendCode = useEnsureCodeSent();
  const form = useForm({
    resolver: yupResolver(schemasByKind[kind]),
    defaultValues: {
      mobile: createMobileInput(
        initialContacts?.mobile ?? null,
        locale.getRegion(),
      ),
      email: initialContacts?.email ?? '',
    },
  });

  const submit = form.handleSubmit(({ mobile, email }) => {
    const contact = kind === 'mobile' ? toE164(mobile) : email;
    sendCode.mutate(contact, {
      onSuccess: () => onCodeSent(contact),
      onError: error => form.setError(kind, { message: describeError(error) }),
    });
  });

  return {
    kind,
    control: form.control,
    isSending: sendCode.isPending,
    submit: () => submit(),
  };
}
