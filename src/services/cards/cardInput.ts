import * as yup from 'yup';
import { i18n } from '../../i18n';
import type { CalendarDate } from '../../utils/time';
import { limits } from '../api/limits.generated';
import { findValidationError } from '../forms/findValidationError';
import { buildTextSchema } from '../forms/textSchema';
import type { ImageSource } from '../media/useImageUri';
import { getExpiryStatus } from './cardExpiry';
import { findCardOfType, type LicenceType } from './cardTypes';
import type { SavedCard } from './savedCards';

/** What the user has entered. A missing field takes its value from their saved card. */
export interface CardEdits {
  number?: string;
  expiryDate?: CalendarDate | null;
  photoPath?: string;
}

/** A card as its form shows it. */
export interface CardInput {
  licenceType: LicenceType;
  number: string;
  /** Null for a card that does not expire, and empty until the user has chosen. */
  expiryDate: CalendarDate | null;
  photo: ImageSource | undefined;
}

export interface ResolvedCard extends CardInput {
  /** True while every field comes from the saved card. */
  isPrefilled: boolean;
}

export const cardNumberSchema = buildTextSchema(limits.cardNumberLength);

const cardSchema = yup.object({
  photo: yup.mixed<ImageSource>().required(i18n.t('cards.incomplete.photo')),
  number: cardNumberSchema.required(i18n.t('cards.incomplete.number')),
  expiryDate: yup
    .string()
    .nullable()
    .defined()
    .min(1, i18n.t('cards.incomplete.expiryDate')),
  licenceType: yup.string().nullable().defined(),
});

/** Edits are kept apart from the saved card, so that a draft follows a renewal of that card. */
export function resolveCard(
  licenceType: LicenceType,
  savedCards: SavedCard[],
  edits: CardEdits = {},
): ResolvedCard {
  const savedCard = findCardOfType(savedCards, licenceType);
  const {
    number = '',
    expiryDate = '',
    photoPath,
  } = { ...savedCard, ...edits };
  return {
    licenceType,
    number,
    expiryDate,
    photo: photoPath ? { path: photoPath } : savedCard?.photo,
    isPrefilled: savedCard !== undefined && Object.keys(edits).length === 0,
  };
}

/** Returns the message of the first field that is missing or invalid. */
export function findCardError(card: CardInput): string | undefined {
  return findValidationError(cardSchema, card);
}

/** Throws unless `card` is complete. */
export function parseCard({
  licenceType,
  number,
  expiryDate,
  photo,
}: CardInput) {
  return cardSchema.validateSync({ licenceType, number, expiryDate, photo });
}

export function isCardExpired(
  { expiryDate }: CardInput,
  today: CalendarDate,
): boolean {
  return expiryDate !== '' && getExpiryStatus(expiryDate, today) === 'expired';
}
