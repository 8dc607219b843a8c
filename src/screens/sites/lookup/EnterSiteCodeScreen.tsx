import CloudOff from 'lucide-react-native/icons/cloud-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  CodeInput,
  Column,
  FooterHint,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { FoundSiteAction } from './FoundSiteAction';
import { FoundSiteCard } from './FoundSiteCard';
import { IconNote } from './IconNote';
import { LookupRefusal } from './LookupRefusal';
import { useSiteLookup } from './useSiteLookup';

export function EnterSiteCodeScreen({ route }: ScreenProps<'EnterSiteCode'>) {
  // A link can arrive while the screen is open. The key restarts the form with its code.
  const initialCode = route.params?.code;
  return <SiteCodeForm key={initialCode} initialCode={initialCode} />;
}

function SiteCodeForm({ initialCode }: { initialCode: string | undefined }) {
  const { t } = useTranslation();
  const lookup = useSiteLookup(initialCode);
  const { site, error, isComplete, isOffline } = lookup;

  const footer = site ? (
    <FoundSiteAction site={site} />
  ) : (
    <>
      {!isComplete && <FooterHint text={t('sites.lookup.incomplete')} />}
      <Button
        label={t(isOffline ? 'sites.lookup.waiting' : 'sites.lookup.submit')}
        isDisabled={!isComplete || isOffline}
        isLoading={lookup.isLoading}
        onPress={lookup.retry}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader backKind="close" />} footer={footer}>
      <Column gap="xxl">
        <PageTitle
          title={t('sites.enterSiteCode')}
          description={t('sites.lookup.description')}
        />
        <CodeInput
          kind="site_code"
          accessibilityLabel={t('sites.code.title')}
          value={lookup.code}
          hasError={error !== null}
          onChange={lookup.setCode}
        />
      </Column>
      {site && <FoundSiteCard site={site} />}
      {error && <LookupRefusal error={error} />}
      {isOffline && (
        <Banner
          tone="info"
          icon={CloudOff}
          message={t('sites.lookup.offline')}
        />
      )}
      {!initialCode && !error && (
        <IconNote icon={QrCode} text={t('sites.lookup.cameraHint')} />
      )}
    </Screen>
  );
}
