import * as yup from 'yup';
import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';
import { buildTextSchema } from '../forms/textSchema';

export const noticeSchema = yup.object({
  text: buildTextSchema(limits.noticeLength).required(
    i18n.t('notices.form.textRequired'),
  ),
  pinned: yup.boolean().required(),
});
