import Archive from 'lucide-react-native/icons/archive';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eraser from 'lucide-react-native/icons/eraser';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  CheckboxRow,
  FooterHint,
  IconTile,
  InlineError,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { describeError } from '../../services/api/describeError';
import { formatContact } from '../../services/auth/contacts';
import { useEnsureCodeSent } from '../../services/auth/loginHooks';
import { useOwnedSitesQuery } from '../../services/profile/accountDeletion';
import { useReachableContacts } from '../../services/profile/contactVerification';
import { QueryContent } from '../common/QueryContent';
import { OwnedSitesSection } from './OwnedSitesSection';
import { useUnsentCounts } from './useUnsentCounts';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useOwnedSitesQuery();
  const unsentCount = useUnsentCounts().totalCount;
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={query.data && <SendCodeFooter isAcknowledged={isAcknowledged} />}
    >
      <QueryContent
        query={query}
        errorTitle={t('settings.deletion.loadFailed')}
      >
        {ownedSites => (
          <>
            <Banner
              tone="warning"
              icon={ShieldAlert}
              message={t('settings.deletion.retentionNotice')}
            />
            <ListCard>
              <ListRow
                leading={<IconTile icon={Eraser} tone="danger" />}
                title={t('settings.deletion.erasedTitle')}
                subtitle={t('settings.deletion.erasedText')}
              />
              <ListRow
                leading={<IconTile icon={Archive} />}
                title={t('settings.deletion.keptTitle')}
                subtitle={t('settings.deletion.keptText')}
              />
            </ListCard>
            {ownedSites.length > 0 && <OwnedSitesSection sites={ownedSites} />}
            {unsentCount > 0 && (
              <Banner
                tone="danger"
                icon={CloudUpload}
                message={t('settings.deletion.unsent', { count: unsentCount })}
              />
            )}
            <ListCard>
              <CheckboxRow
                label={t('settings.deletion.acknowledge')}
                isChecked={isAcknowledged}
                onChange={setIsAcknowledged}
              />
            </ListCard>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function SendCodeFooter({ isAcknowledged }: { isAcknowledged: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sendCode = useEnsureCodeSent();
  const contact = useReachableContacts().find(
    ({ isVerified }) => isVerified,
  )?.value;
  if (!contact) {
    return <InlineError message={t('errors.api.sms_unavailable')} />;
  }
  return (
    <>
      <InlineError message={describeError(sendCode.error)} />
      <FooterHint
        text={
          isAcknowledged
            ? t('settings.deletion.codeHint', {
                contact: formatContact(contact),
              })
            : t('settings.deletion.acknowledgeHint')
        }
      />
      <Button
        variant="danger"
        label={t('settings.deletion.sendCode')}
        isDisabled={!isAcknowledged}
        isLoading={sendCode.isPending}
        onPress={() =>
          sendCode.mutate(contact, {
            onSuccess: () =>
              navigation.navigate('DeleteAccountCode', { contact }),
          })
        }
      />
    </>
  );
}
