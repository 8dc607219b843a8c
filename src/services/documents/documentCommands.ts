import { toIsoString } from '../../utils/time';
import type { CommandHandler } from '../sync/CommandHandler';

interface DocumentView {
  siteId: string;
  versionId: string;
  openedAt: string;
}

// The query cache needs no update: `recordDocumentOpened` has already stored the view on the phone.
const recordDocumentView: CommandHandler<DocumentView> = {
  send: ({ siteId, ...view }, { api, device }) =>
    api.post('/sites/{siteId}/document-views', {
      path: { siteId },
      body: { ...view, sentAt: toIsoString(device.clock.now()) },
    }),
};

export const documentCommandHandlers = {
  record_document_view: recordDocumentView,
};
