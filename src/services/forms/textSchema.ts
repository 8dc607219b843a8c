import * as yup from 'yup';
import { i18n } from '../../i18n';
import { countCharacters } from '../../utils/text';

/** Trimmed text of up to `limit` characters. Chain `.required(message)` to refuse empty text. */
export function buildTextSchema(limit: number) {
  return yup
    .string()
    .defined()
    .trim()
    .test(
      'length',
      i18n.t('errors.api.too_long', {
        limit: limit.toLocaleString(i18n.language),
      }),
      text => countCharacters(text) <= limit,
    );
}
