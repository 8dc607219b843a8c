import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, SectionTitle } from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { getCardTitle } from '../../../services/cards/cardTypes';
import { formatDateTime } from '../../../utils/time';
import { CardPhoto } from '../../cards/CardPhoto';
import { useOpenCardPhoto } from '../SubmittedCardList';

type InductionUpdate = Schemas['InductionUpdate'];

export function UpdatesSection({
  updates,
  timeZone,
}: {
  updates: InductionUpdate[];
  timeZone: string;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('reports.updates.title')} />
      <ListCard>
        {updates.map(update => (
          <UpdateRow key={update.id} update={update} timeZone={timeZone} />
        ))}
      </ListCard>
    </>
  );
}

function UpdateRow({
  update: { subject, occurredAt },
  timeZone,
}: {
  update: InductionUpdate;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const openCardPhoto = useOpenCardPhoto(timeZone);
  const time = formatDateTime(occurredAt, timeZone);
  const checkTile = <IconTile icon={Check} tone="success" />;
  switch (subject.kind) {
    case 'notices':
      return (
        <ListRow
          leading={checkTile}
          title={t('reports.updates.notices')}
          subtitle={t('reports.detail.ticked', { time })}
        />
      );
    case 'document':
      return (
        <ListRow
          leading={checkTile}
          title={subject.title}
          subtitle={t('reports.updates.document', {
            version: subject.version,
            time,
          })}
        />
      );
    case 'card':
      return (
        <ListRow
          leading={
            <CardPhoto
              size="thumbnail"
              source={{ mediaId: subject.card.photoMediaId }}
            />
          }
          title={getCardTitle(subject.card.licenceType)}
          subtitle={t('reports.updates.card', {
            number: subject.card.number,
            time,
          })}
          onPress={() => openCardPhoto(subject.card)}
        />
      );
  }
}
