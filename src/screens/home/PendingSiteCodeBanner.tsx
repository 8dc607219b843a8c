import { useQuery } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { describeError } from '../../services/api/describeError';
import { useSession } from '../../services/session/SessionContext';
import {
  buildSiteLookupQuery,
  pendingSiteCodeKey,
} from '../../services/sites/siteLookup';
import { useStoredValue } from '../../services/storage/useStoredValue';

/** Goes on looking up a code that was typed offline. On success its site replaces this banner. */
export function PendingSiteCodeBanner() {
  const code = useStoredValue(useSession().durableStore, pendingSiteCodeKey);
  return code === null ? null : <LookupBanner code={code} />;
}

function LookupBanner({ code }: { code: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { error } = useQuery(buildSiteLookupQuery(useSession(), code));
  return (
    <Banner
      tone={error ? 'danger' : 'info'}
      icon={QrCode}
      message={
        error
          ? t('home.pendingCode.refused', {
              code,
              reason: describeError(error),
            })
          : t('home.pendingCode.waiting', { code })
      }
      action={{
        label: t('common.change'),
        onPress: () => navigation.navigate('EnterSiteCode'),
      }}
    />
  );
}
