import { screen } from '@testing-library/react-native';
import { buildStrokes } from '../../dev/builders/inductions';
import {
  buildMembership,
  buildRevision,
  buildSite,
} from '../../dev/builders/sites';
import { ApiError } from '../../src/services/api/errors';
import {
  editDraftCard,
  saveDraftSignature,
} from '../../src/services/induction/draftEdits';
import {
  getDraftDirectory,
  updateDraft,
} from '../../src/services/induction/inductionDrafts';
import { pressControl } from '../support/interactions';
import { renderApp, startSession } from '../support/renderApp';

export const uninductedSite = buildSite({
  membership: buildMembership({
    inductionState: 'not_inducted',
    inductionId: null,
  }),
});

/** Opens a session whose user has joined `uninductedSite`. */
export async function startInductionSession({
  revision = {},
  savedCards = [],
  device = undefined,
} = {}) {
  const phone = await startSession({ sites: [uninductedSite], device });
  phone.api.respondTo('get', '/sites/{siteId}/revision', () =>
    buildRevision(revision),
  );
  phone.api.respondTo('get', '/sites/{siteId}/documents', () => []);
  phone.api.respondTo('get', '/me/cards', () => savedCards);
  return phone;
}

/** Adds a photographed safety card and a signature to the draft of `uninductedSite`. */
export async function fillDraft(session, cardEdits = {}) {
  const siteId = uninductedSite.id;
  const photoPath = `${getDraftDirectory(session, siteId)}/card.jpg`;
  await session.device.camera.takePhoto(photoPath);
  editDraftCard(session, siteId, null, {
    photoPath,
    number: '0048 2217',
    expiryDate: null,
    ...cardEdits,
  });
  await saveDraftSignature(session, siteId, {
    strokes: buildStrokes(12),
    pngBase64: 'signature',
  });
}

/** Launches the app and resumes the induction at `step`. With `cardEdits`, the draft is filled. */
export async function renderInduction({
  step,
  cardEdits = undefined,
  ...sessionOptions
}) {
  const phone = await startInductionSession(sessionOptions);
  if (cardEdits) {
    await fillDraft(phone.session, cardEdits);
  }
  await resumeInduction(phone, step);
  return phone;
}

/** Launches the app on a phone from `startInductionSession`. */
export async function resumeInduction(phone, step) {
  updateDraft(phone.session, uninductedSite.id, { step });
  phone.stopSession();
  await renderApp(phone.device);
  await pressControl(/Lot 4 Build/);
  await pressControl('Resume induction');
  await screen.findByText(/^Step \d of 6$/);
}

export function refuseInduction(api, code, field) {
  api.respondTo('post', '/inductions', () => {
    throw new ApiError(422, { code, field, message: `${field} was refused` });
  });
}

export function acceptInduction(api) {
  api.respondTo('post', '/inductions', ({ body }) => ({
    id: body.id,
    status: 'pending_upload',
  }));
}
