import * as yup from 'yup';
import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';
import type { Schemas } from '../api/types';
import { optionalMobileSchema, toE164 } from '../auth/contacts';
import { buildTextSchema } from '../forms/textSchema';

export const attendeeKinds = ['visitor', 'member'] as const;

/** The fields of the kind that is not chosen keep what was typed, and are not validated. */
const onlyForVisitor = { is: 'member', then: () => yup.mixed() };

export const attendeeSchema = yup.object({
  kind: yup.string().oneOf(attendeeKinds).required(),
  fullName: buildTextSchema(limits.nameLength)
    .required(i18n.t('register.signIn.fullNameRequired'))
    .when('kind', onlyForVisitor),
  company: buildTextSchema(limits.nameLength)
    .required(i18n.t('register.signIn.companyRequired'))
    .when('kind', onlyForVisitor),
  mobile: optionalMobileSchema.when('kind', onlyForVisitor),
  userId: yup
    .string()
    .defined()
    .when('kind', {
      is: 'member',
      then: schema => schema.required(i18n.t('register.signIn.workerRequired')),
    }),
  reason: buildTextSchema(limits.reasonLength).required(
    i18n.t('register.signIn.reasonRequired'),
  ),
});

export type AttendeeValues = yup.InferType<typeof attendeeSchema>;

export function toAttendee({
  kind,
  userId,
  fullName,
  company,
  mobile,
}: AttendeeValues): Schemas['Attendee'] {
  return kind === 'member'
    ? { kind, userId }
    : { kind, fullName, company, mobile: toE164(mobile) || null };
}
