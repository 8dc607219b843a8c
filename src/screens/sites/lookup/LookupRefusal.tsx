import { useTranslation } from 'react-i18next';
import { Column, InlineError, Typography } from '../../../components';
import { describeError } from '../../../services/api/describeError';
import { hasErrorCode } from '../../../services/api/errors';

const ERROR_CODES_WITH_HINT = [
  'site_code_not_found',
  'site_closed',
  'member_blocked',
  'rate_limited',
] as const;

export function LookupRefusal({ error }: { error: Error }) {
  const { t } = useTranslation();
  const errorCode = ERROR_CODES_WITH_HINT.find(code =>
    hasErrorCode(error, code),
  );
  return (
    <Column gap="xs">
      <InlineError message={describeError(error)} />
      {errorCode && (
        <Typography variant="secondary" color="textSecondary">
          {t(`sites.lookup.hints.${errorCode}`)}
        </Typography>
      )}
    </Column>
  );
}
