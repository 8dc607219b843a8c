import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ListCard,
  ListRow,
} from '../../components';
import { useDevice } from '../../device';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useStackNavigation } from '../../navigation/routes';
import { describeError } from '../../services/api/describeError';
import { getCardTitle } from '../../services/cards/cardTypes';
import type { SavedCard } from '../../services/cards/savedCards';
import { useSitesQuery } from '../../services/sites/siteHooks';
import type { Site } from '../../services/sites/siteQueries';
import { spacing } from '../../themes';
import { CardRow } from './CardRow';
import { useSendCard } from './useSendCard';

export function SavedCardItem({ card }: { card: SavedCard }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const timeZone = useDevice().locale.getTimeZone();
  const { licenceType } = card;
  return (
    <Card style={styles.card}>
      {card.id === null ? (
        <CardRow
          card={card}
          timeZone={timeZone}
          badge={<Badge tone="info" label={t('cards.list.pendingUpload')} />}
        />
      ) : (
        <CardRow
          card={card}
          timeZone={timeZone}
          onPress={() => navigation.navigate('CardEditor', { licenceType })}
        />
      )}
      <RenewalPrompt card={card} />
    </Card>
  );
}

/** Offers to send `card` to the sites that hold an older one. */
function RenewalPrompt({ card }: { card: SavedCard }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const sendCard = useSendCard(card);
  // The sheet keeps its own list, which would otherwise empty while it is closing.
  const [recipientSites, setRecipientSites] = useState<Site[]>([]);
  const outdatedSites = (useSitesQuery().data ?? []).filter(site =>
    card.outdatedSiteIds.includes(site.id),
  );

  function openSheet() {
    setRecipientSites(outdatedSites);
    sheet.open();
  }

  return (
    <>
      {outdatedSites.length > 0 && (
        <View style={styles.prompt}>
          <Banner
            tone="warning"
            icon={RefreshCw}
            message={t('cards.send.outdated', { count: outdatedSites.length })}
          >
            <Button
              size="medium"
              variant="secondary"
              label={t('cards.send.action')}
              onPress={openSheet}
            />
          </Banner>
        </View>
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title={t('cards.send.title')}
        subtitle={getCardTitle(card.licenceType)}
        message={t('cards.send.message')}
        confirmLabel={t('cards.send.confirm', { count: recipientSites.length })}
        isLoading={sendCard.isPending}
        error={describeError(sendCard.error)}
        onConfirm={() =>
          sendCard.mutate(outdatedSites, { onSuccess: sheet.close })
        }
        onClose={sheet.close}
      >
        <ListCard>
          {recipientSites.map(({ id, name, addressText }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} shape="square" />}
              title={name}
              subtitle={addressText}
            />
          ))}
        </ListCard>
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  prompt: { paddingBottom: spacing.md },
});
