import IdCard from 'lucide-react-native/icons/id-card';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Row } from '../../components';
import { useToday } from '../../hooks/useToday';
import {
  describeExpiry,
  getExpiryStatus,
} from '../../services/cards/cardExpiry';
import type { CardInput } from '../../services/cards/cardInput';
import { getCardTitle } from '../../services/cards/cardTypes';
import { CardPhoto } from './CardPhoto';
import { ExpiryBadge } from './ExpiryBadge';

interface CardRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'badge' | 'trailing' | 'hasChevron' | 'onPress'
> {
  card: CardInput;
  timeZone: string;
}

/** A complete card's thumbnail, title, number and expiry. */
export function CardRow({ card, timeZone, ...rowProps }: CardRowProps) {
  const { t } = useTranslation();
  const today = useToday(timeZone);
  const { licenceType, number, expiryDate, photo } = card;
  return (
    <ListRow
      leading={
        photo ? (
          <CardPhoto size="thumbnail" source={photo} />
        ) : (
          <IconTile icon={IdCard} />
        )
      }
      title={getCardTitle(licenceType)}
      subtitle={`${t('cards.number', { number })}\n${describeExpiry(expiryDate, today)}`}
      {...rowProps}
    >
      {getExpiryStatus(expiryDate, today) !== 'valid' && (
        <Row>
          <ExpiryBadge expiryDate={expiryDate} timeZone={timeZone} />
        </Row>
      )}
    </ListRow>
  );
}
