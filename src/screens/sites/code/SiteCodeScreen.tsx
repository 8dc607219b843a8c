import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  useShowToast,
} from '../../../components';
import { useDevice } from '../../../device';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { buildSiteLink } from '../../../services/sites/siteLinks';
import { useChangeSiteCode } from '../../../services/sites/siteMutations';
import { useSetupProgress } from '../../../services/sites/useSetupProgress';
import { ConfirmMutationSheet } from '../../common/ConfirmMutationSheet';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../../common/withManagedSite';
import { GatePosterRow } from './GatePosterRow';
import { QrCard } from './QrCard';

export const SiteCodeScreen = withManagedSite(SiteCode);

function SiteCode({ site }: ManagedSiteScreenProps<'SiteCode'>) {
  const { t } = useTranslation();
  const { config, sharing } = useDevice();
  const showToast = useShowToast();
  const { markCodeShared } = useSetupProgress(site.id);
  const { code } = site.settings;
  const link = buildSiteLink(config.apiUrl, code);
  const changeCode = useChangeSiteCode(site.id);
  const changeSheet = useDisclosure();

  async function shareCode() {
    const { name, addressText: address } = site;
    await sharing.shareText(
      t('sites.code.shareMessage', { name, address, link, code }),
    );
    markCodeShared();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('sites.code.title')} subtitle={site.name} />
      }
      footer={
        <Button
          icon={Share2}
          label={t('sites.code.share')}
          onPress={shareCode}
        />
      }
    >
      <QrCard site={site} />
      <ListCard>
        <GatePosterRow site={site} onShared={markCodeShared} />
        <ListRow
          title={t('sites.code.change')}
          subtitle={t('sites.code.changeHint')}
          leading={<IconTile icon={RefreshCw} />}
          onPress={changeSheet.open}
        />
      </ListCard>
      <ConfirmMutationSheet
        isDestructive
        disclosure={changeSheet}
        title={t('sites.code.changeTitle')}
        message={t('sites.code.changeMessage')}
        confirmLabel={t('sites.code.change')}
        mutation={changeCode}
        variables={code}
        onDone={() => showToast(t('sites.code.changed'))}
      />
    </Screen>
  );
}
