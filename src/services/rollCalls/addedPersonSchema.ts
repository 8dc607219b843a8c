import * as yup from 'yup';
import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';
import { buildTextSchema } from '../forms/textSchema';

export const addedPersonSchema = yup.object({
  fullName: buildTextSchema(limits.nameLength).required(
    i18n.t('rollCalls.add.fullNameRequired'),
  ),
  company: buildTextSchema(limits.nameLength),
});
