import type { MediaUpload } from '../api/FileTransfers';
import type { CommandHandler } from '../sync/CommandHandler';

const uploadMedia: CommandHandler<MediaUpload> = {
  send: (upload, { transfers }) => transfers.uploadMedia(upload),
  cleanUp: ({ path }, { device }) => device.files.remove(path),
};

export const mediaCommandHandlers = { upload_media: uploadMedia };
