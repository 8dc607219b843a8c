import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  CheckboxRow,
  Column,
  DateTimeField,
  TextField,
} from '../../components';
import { useToday } from '../../hooks/useToday';
import { describeExpiry } from '../../services/cards/cardExpiry';
import {
  cardNumberSchema,
  isCardExpired,
  type CardEdits,
  type ResolvedCard,
} from '../../services/cards/cardInput';
import { findValidationError } from '../../services/forms/findValidationError';
import { CardPhotoField } from './CardPhotoField';

interface CardFieldsProps {
  card: ResolvedCard;
  /** The zone in which the expiry date is checked. */
  timeZone: string;
  photoDirectory: string;
  onEdit(edits: CardEdits): void;
}

/** A card's photo, number and expiry date. */
export function CardFields({
  card,
  timeZone,
  photoDirectory,
  onEdit,
}: CardFieldsProps) {
  const { t } = useTranslation();
  const today = useToday(timeZone);
  const isSafetyCard = card.licenceType === null;
  const neverExpires = card.expiryDate === null;
  const expiredMessage = t(
    isSafetyCard
      ? 'cards.fields.safetyCardExpired'
      : 'cards.fields.licenceExpired',
  );
  return (
    <>
      <CardPhotoField
        photo={card.photo}
        directory={photoDirectory}
        onChange={photoPath => onEdit({ photoPath })}
      />
      <TextField
        label={t(
          isSafetyCard
            ? 'cards.fields.cardNumber'
            : 'cards.fields.licenceNumber',
        )}
        value={card.number}
        error={findValidationError(cardNumberSchema, card.number)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={number => onEdit({ number })}
      />
      <Column>
        <DateTimeField
          mode="date"
          label={t('cards.fields.expiryDate')}
          value={card.expiryDate || null}
          initialValue={today}
          placeholder={t(
            neverExpires ? 'cards.fields.noDate' : 'cards.fields.chooseDate',
          )}
          error={isCardExpired(card, today) ? expiredMessage : undefined}
          onChange={expiryDate => onEdit({ expiryDate })}
        />
        <CheckboxRow
          label={t('cards.expiry.never')}
          isChecked={neverExpires}
          onChange={isChecked => onEdit({ expiryDate: isChecked ? null : '' })}
        />
      </Column>
    </>
  );
}

/** Says that `card` came from My cards, and warns if it has expired since it was saved. */
export function PrefillBanner({
  card,
  timeZone,
}: Pick<CardFieldsProps, 'card' | 'timeZone'>) {
  const { t } = useTranslation();
  const today = useToday(timeZone);
  if (!card.isPrefilled) {
    return null;
  }
  return isCardExpired(card, today) ? (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('cards.fields.prefilledExpired', {
        expiry: describeExpiry(card.expiryDate, today),
      })}
    />
  ) : (
    <Banner
      tone="success"
      icon={Wallet}
      message={t('cards.fields.prefilled')}
    />
  );
}
