import * as yup from 'yup';
import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';
import { optionalMobileSchema, toE164 } from '../auth/contacts';
import { buildTextSchema } from '../forms/textSchema';
import type { Attendee } from './attendeeSignIns';

export const attendeeKinds = ['visitor', 'member'] as const;

/** While a member is being signed in, a visitor's fields keep their text and are not validated. */
const skipForMember = { is: 'member', then: () => yup.mixed() };

const nameSchema = buildTextSchema(limits.nameLength);

export const attendeeSchema = yup.object({
  kind: yup.string().oneOf(attendeeKinds).required(),
  fullName: nameSchema
    .required(i18n.t('register.signIn.fullNameRequired'))
    .when('kind', skipForMember),
  company: nameSchema
    .required(i18n.t('register.signIn.companyRequired'))
    .when('kind', skipForMember),
  mobile: optionalMobileSchema.when('kind', skipForMember),
  member: yup
    .mixed<Attendee>()
    .nullable()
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

export function getAttendee({
  kind,
  member,
  fullName,
  company,
  mobile,
}: AttendeeValues): Attendee {
  if (kind === 'member' && member) {
    return member;
  }
  return {
    userId: null,
    fullName,
    company,
    trade: '',
    mobile: toE164(mobile) || null,
    inductionState: 'not_inducted',
  };
}
