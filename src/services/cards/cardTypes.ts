import { i18n } from '../../i18n';

/** A licence's name, or null for the safety card. */
export type LicenceType = string | null;

/** Identifies a type of card. It ignores case, because each site types its own licence names. */
export function getCardTypeKey(licenceType: LicenceType): string {
  return licenceType === null
    ? 'safetyCard'
    : `licence:${licenceType.toLowerCase()}`;
}

export function findCardOfType<Card extends { licenceType: LicenceType }>(
  cards: Card[],
  licenceType: LicenceType,
): Card | undefined {
  const typeKey = getCardTypeKey(licenceType);
  return cards.find(card => getCardTypeKey(card.licenceType) === typeKey);
}

export function getCardTitle(licenceType: LicenceType): string {
  return licenceType ?? i18n.t('cards.safetyCard');
}
