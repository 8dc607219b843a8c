import * as yup from 'yup';
import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';
import { mobileSchema, optionalEmailSchema } from '../auth/contacts';
import { buildTextSchema } from '../forms/textSchema';

export const profileSchema = yup.object({
  fullName: buildTextSchema(limits.nameLength).required(
    i18n.t('auth.profile.fullNameRequired'),
  ),
  mobile: mobileSchema,
  company: buildTextSchema(limits.nameLength).required(
    i18n.t('auth.profile.companyRequired'),
  ),
  trade: buildTextSchema(limits.nameLength).required(
    i18n.t('auth.profile.tradeRequired'),
  ),
  email: optionalEmailSchema,
});

export type ProfileValues = yup.InferType<typeof profileSchema>;
