import { toIsoString } from '../../utils/time';
import type { MediaUpload } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import { removeStagedUpload } from '../media/stageUpload';
import type { UserServices } from '../session/UserServices';
import { buildSitesQuery, getSiteKey } from '../sites/siteQueries';
import type { CommandHandler } from '../sync/CommandHandler';
import { deleteDraft } from './inductionDrafts';
import {
  removeAcknowledged,
  updateCachedRequirements,
  type Acknowledgement,
} from './requirements';

type InductionPayload = Omit<Schemas['SubmitInductionRequest'], 'sentAt'>;

const submitInduction: CommandHandler<InductionPayload> = {
  async send(induction, services) {
    const sentAt = toIsoString(services.device.clock.now());
    await services.api.post('/inductions', { body: { ...induction, sentAt } });
    await reloadSite(services, induction.siteId);
  },
};

/** The signature is queued after the card photos, so its upload completes the induction. */
const uploadSignature: CommandHandler<MediaUpload & { siteId: string }> = {
  async send({ siteId, ...upload }, services) {
    await services.transfers.uploadMedia(upload);
    await reloadSite(services, siteId);
    await deleteDraft(services, siteId);
  },
  cleanUp: removeStagedUpload,
};

const acknowledgeRequirement: CommandHandler<
  Acknowledgement & { siteId: string }
> = {
  async send({ siteId, ...acknowledgement }, services) {
    const sentAt = toIsoString(services.device.clock.now());
    await services.api.post('/sites/{siteId}/acknowledgements', {
      path: { siteId },
      body: { ...acknowledgement, sentAt },
    });
    await updateCachedRequirements(services, siteId, requirements =>
      removeAcknowledged(requirements, acknowledgement),
    );
  },
};

export const inductionCommandHandlers = {
  submit_induction: submitInduction,
  upload_signature: uploadSignature,
  acknowledge_requirement: acknowledgeRequirement,
};

/** The induction state decides what the user may read, so every query of the site is refreshed. */
async function reloadSite({ api, queryClient }: UserServices, siteId: string) {
  const { queryKey } = buildSitesQuery(api);
  const sites = await api.get('/sites');
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, sites);
  queryClient.invalidateQueries({ queryKey: getSiteKey(siteId) });
}
