import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonList,
  Typography,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import {
  useSavedCards,
  useSavedCardsQuery,
} from '../../services/cards/cardHooks';
import { findCardOfType, getCardTypeKey } from '../../services/cards/cardTypes';
import type { SavedCard } from '../../services/cards/savedCards';
import { QueryContent } from '../common/QueryContent';
import { SavedCardItem } from './SavedCardItem';

export function SavedCardsScreen({ navigation }: ScreenProps<'SavedCards'>) {
  const { t } = useTranslation();
  const query = useSavedCardsQuery();
  const cards = useSavedCards();
  const hasSafetyCard = findCardOfType(cards, null) !== undefined;

  const footer = query.data && (
    <>
      {!hasSafetyCard && (
        <Button
          icon={Plus}
          label={t('cards.list.addSafetyCard')}
          onPress={() =>
            navigation.navigate('CardEditor', { licenceType: null })
          }
        />
      )}
      <Button
        icon={Plus}
        variant={hasSafetyCard ? 'primary' : 'secondary'}
        label={t('cards.list.addLicence')}
        onPress={() => navigation.navigate('NewLicence')}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('cards.list.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        errorTitle={t('cards.list.loadFailed')}
        skeleton={<SkeletonList rowCount={2} />}
      >
        {() => <SavedCardList cards={cards} />}
      </QueryContent>
    </Screen>
  );
}

function SavedCardList({ cards }: { cards: SavedCard[] }) {
  const { t } = useTranslation();
  if (cards.length === 0) {
    return (
      <EmptyState
        icon={Wallet}
        title={t('cards.list.emptyTitle')}
        message={t('cards.list.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Typography color="textSecondary">
        {t('cards.list.description')}
      </Typography>
      {cards.map(card => (
        <SavedCardItem key={getCardTypeKey(card.licenceType)} card={card} />
      ))}
    </>
  );
}
