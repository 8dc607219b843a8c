import { i18n } from '../../i18n';
import { createRecordId } from '../../utils/ids';
import { toIsoString } from '../../utils/time';
import type { Schemas } from '../api/types';
import type { Session } from '../session/SessionContext';
import type { Site } from '../sites/siteQueries';

interface AcknowledgementDetails {
  title: string;
  siteId: string;
  revisionNumber: number;
  documentVersionId: string | null;
}

export function acknowledgeNotices(
  session: Session,
  site: Site,
  revisionNumber: number,
): void {
  enqueueAcknowledgement(session, {
    title: i18n.t('induction.unsent.notices', { site: site.name }),
    siteId: site.id,
    revisionNumber,
    documentVersionId: null,
  });
}

/** Two mounted screens can report the same version, so one that is already queued is ignored. */
export function acknowledgeDocument(
  session: Session,
  site: Site,
  revisionNumber: number,
  { title, versionId }: Schemas['RevisionDocument'],
): void {
  const isQueued = session.outbox
    .getItems()
    .some(
      ({ command }) =>
        command.kind === 'acknowledge_requirement' &&
        command.payload.documentVersionId === versionId,
    );
  if (!isQueued) {
    enqueueAcknowledgement(session, {
      title: i18n.t('induction.unsent.document', { title, site: site.name }),
      siteId: site.id,
      revisionNumber,
      documentVersionId: versionId,
    });
  }
}

function enqueueAcknowledgement(
  { device, outbox }: Session,
  { title, ...details }: AcknowledgementDetails,
): void {
  const id = createRecordId();
  const acknowledgedAt = toIsoString(device.clock.now());
  outbox.enqueue({
    recordId: id,
    queue: 'records',
    title,
    command: {
      kind: 'acknowledge_requirement',
      payload: { ...details, id, acknowledgedAt },
    },
  });
}
