import { i18n } from '../../i18n';
import { createMediaId, createRecordId } from '../../utils/ids';
import { toIsoString } from '../../utils/time';
import type { Schemas } from '../api/types';
import { stageUpload } from '../media/stageUpload';
import type { Session } from '../session/SessionContext';
import type { UserServices } from '../session/UserServices';
import type { Site } from '../sites/siteQueries';
import type { Command } from '../sync/commands';
import { parseCard, type CardInput } from './cardInput';
import { getCardTitle } from './cardTypes';

interface StagedCard {
  submission: Schemas['CardSubmission'];
  /** Empty when the server already has the photo and copies it. */
  uploads: Command[];
}

interface RecordWithUploads {
  recordId: string;
  title: string;
  record: Command;
  uploads: Command[];
}

export async function stageCard(
  services: UserServices,
  input: CardInput,
): Promise<StagedCard> {
  const { photo, ...card } = parseCard(input);
  if ('mediaId' in photo) {
    return {
      submission: {
        ...card,
        photoMediaId: createMediaId(),
        sourceMediaId: photo.mediaId,
      },
      uploads: [],
    };
  }
  const upload = await stageUpload(services, photo.path, 'image/jpeg');
  return {
    submission: { ...card, photoMediaId: upload.mediaId },
    uploads: [{ kind: 'upload_card_photo', payload: { ...upload, card } }],
  };
}

/** Stores a record and the uploads of its files in one write. */
export function enqueueWithUploads(
  { outbox }: Session,
  { record, uploads, ...entry }: RecordWithUploads,
): void {
  outbox.enqueue(
    { ...entry, queue: 'records', command: record },
    ...uploads.map(command => ({
      ...entry,
      queue: 'uploads' as const,
      command,
    })),
  );
}

/** Stores a renewed or newly required card for `site`. It does not wait for the network. */
export async function submitCardToSite(
  session: Session,
  site: Site,
  card: CardInput,
): Promise<void> {
  const { submission, uploads } = await stageCard(session, card);
  const id = createRecordId();
  const submittedAt = toIsoString(session.device.clock.now());
  enqueueWithUploads(session, {
    recordId: id,
    title: i18n.t('induction.unsent.card', {
      card: getCardTitle(card.licenceType),
      site: site.name,
    }),
    record: {
      kind: 'submit_card',
      payload: { id, siteId: site.id, card: submission, submittedAt },
    },
    uploads,
  });
}
