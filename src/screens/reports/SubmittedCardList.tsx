import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/routes';
import type { Schemas } from '../../services/api/types';
import { describeExpiry } from '../../services/cards/cardExpiry';
import { getCardTitle } from '../../services/cards/cardTypes';
import { joinDetails } from '../../utils/text';
import { CardRow } from '../cards/CardRow';

type SubmittedCard = Schemas['SubmittedCard'];

interface SubmittedCardListProps {
  cards: SubmittedCard[];
  timeZone: string;
  /** False while the photos are pending upload. */
  hasPhotos: boolean;
}

export function SubmittedCardList({
  cards,
  timeZone,
  hasPhotos,
}: SubmittedCardListProps) {
  const openCardPhoto = useOpenCardPhoto(timeZone);
  return (
    <ListCard>
      {cards.map(card => (
        <CardRow
          key={card.id}
          card={{
            ...card,
            photo: hasPhotos ? { mediaId: card.photoMediaId } : undefined,
          }}
          timeZone={timeZone}
          onPress={hasPhotos ? () => openCardPhoto(card) : undefined}
        />
      ))}
    </ListCard>
  );
}

/** The photo is shown with the number and date that were typed, so that they can be compared. */
export function useOpenCardPhoto(timeZone: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday(timeZone);
  return ({ photoMediaId, licenceType, number, expiryDate }: SubmittedCard) =>
    navigation.navigate('EvidencePhoto', {
      mediaId: photoMediaId,
      title: getCardTitle(licenceType),
      subtitle: joinDetails(
        t('cards.number', { number }),
        describeExpiry(expiryDate, today),
      ),
    });
}
