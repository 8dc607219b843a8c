import * as yup from 'yup';
import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';
import { buildTextSchema } from '../forms/textSchema';
import { ALL_CATEGORIES } from './documentKinds';

export const documentDetailsSchema = yup.object({
  title: buildTextSchema(limits.titleLength).required(
    i18n.t('documents.editor.titleRequired'),
  ),
  category: yup.string().oneOf(ALL_CATEGORIES).required(),
  required: yup.boolean().required(),
});

export const versionDetailsSchema = yup.object({
  // The app prints "Rev" before every label, so a typed one is dropped.
  revisionLabel: buildTextSchema(limits.revisionLabelLength).transform(
    (label: string) => label.replace(/^rev(?:ision)?[\s.:-]+/i, ''),
  ),
  note: buildTextSchema(limits.versionNoteLength),
});
