import { buildSavedCard } from '../../dev/builders/inductions';
import { buildRevision } from '../../dev/builders/sites';
import { applyUnsentCards } from '../../src/services/cards/savedCards';
import { resolveAnswers } from '../../src/services/induction/inductionAnswers';
import {
  EMPTY_DRAFT,
  getDraft,
  updateDraft,
} from '../../src/services/induction/inductionDrafts';
import { prepareInduction } from '../../src/services/induction/prepareInduction';
import { submitInduction } from '../../src/services/induction/submitInduction';
import { findUnsentInduction } from '../../src/services/induction/unsentInduction';
import { getCachedImagePath } from '../../src/services/media/imageCache';
import { openSession } from '../../src/services/session/openSession';
import { advanceTime } from '../support/renderApp';
import {
  acceptInduction,
  fillDraft,
  refuseInduction,
  startInductionSession,
  uninductedSite,
} from './support';

let api, device, session, stopSession, uploadFile;

beforeEach(async () => {
  ({ api, device, session, stopSession } = await startInductionSession({
    savedCards: [buildSavedCard()],
  }));
  uploadFile = jest.spyOn(device.transfers, 'upload');
  await fillDraft(session);
});

afterEach(() => stopSession());

async function submitDraft(savedCards = []) {
  const answers = resolveAnswers({
    draft: getDraft(session, uninductedSite.id),
    revision: buildRevision(),
    savedCards: applyUnsentCards(savedCards, []),
    isVersionOpened: () => false,
  });
  await submitInduction(session, uninductedSite, answers);
  await advanceTime(10);
}

function getUnsentInduction() {
  return findUnsentInduction(
    getDraft(session, uninductedSite.id),
    session.outbox.getItems(),
  );
}

function getLastRequest() {
  return api.listRequests('post', '/inductions').at(-1).body;
}

function listDurableFiles() {
  return [...device.fileContentsByPath.keys()].filter(path =>
    path.startsWith(session.directories.durable),
  );
}

it('uploads no file until the server has the induction data', async () => {
  await submitDraft();

  expect(uploadFile).not.toHaveBeenCalled();
});

it('uploads the card photo and then the signature to the reserved ids', async () => {
  acceptInduction(api);

  await submitDraft();

  const { safetyCard, signature } = getLastRequest();
  expect(uploadFile.mock.calls.map(([request]) => request.fileName)).toEqual([
    safetyCard.photoMediaId,
    signature.mediaId,
  ]);
});

it('keeps the completion time when it is sent the next day', async () => {
  await submitDraft();
  device.setTime('2027-01-15T00:00:00Z');

  await advanceTime(1000);

  expect(getLastRequest()).toMatchObject({
    completedAt: '2027-01-14T03:41:00.000Z',
    sentAt: '2027-01-15T00:00:00.000Z',
  });
});

it('names a saved photo as the source instead of uploading it', async () => {
  updateDraft(session, uninductedSite.id, { cardEdits: {} });

  await submitDraft([buildSavedCard()]);

  expect(getLastRequest().safetyCard.sourceMediaId).toBe('saved-photo-1');
  expect(getUnsentInduction().uploadCount).toBe(1);
});

it('counts the files that have been sent', async () => {
  acceptInduction(api);
  uploadFile
    .mockResolvedValueOnce({ status: 200, body: '{}' })
    .mockRejectedValue(new Error('connection lost'));

  await submitDraft();

  expect(getUnsentInduction()).toEqual({
    uploadCount: 2,
    sentUploadCount: 1,
    refusal: null,
  });
});

it('deletes the draft and its files once the last upload succeeds', async () => {
  acceptInduction(api);

  await submitDraft();

  expect(getDraft(session, uninductedSite.id)).toBe(EMPTY_DRAFT);
  expect(listDurableFiles()).toEqual([]);
});

it('offers a card that is still in the outbox to the next induction', async () => {
  await submitDraft();

  const [card] = applyUnsentCards([], session.outbox.getItems());

  expect(card.number).toBe('0048 2217');
  expect(device.fileContentsByPath.get(card.photo.path)).toBe('photo');
});

it('keeps an uploaded photo on the phone for its saved card', async () => {
  acceptInduction(api);

  await submitDraft();

  expect(
    device.fileContentsByPath.get(getCachedImagePath(session, 'saved-photo-1')),
  ).toBe('photo');
});

it('downloads the photo of a saved card when preparing an induction', async () => {
  await prepareInduction(session, uninductedSite);

  expect(
    device.fileContentsByPath.get(getCachedImagePath(session, 'saved-photo-1')),
  ).toBe('content of https://api.test/media/saved-photo-1');
});

it.each([
  ['document_not_opened', 'openedDocumentIds', 'documents'],
  ['card_expired', 'safetyCard.expiryDate', 'safetyCard'],
  ['licence_missing', 'licences', 'licences'],
  ['invalid_value', 'licences[0].sourceMediaId', 'licences'],
  ['signature_empty', 'signature.strokes', 'signature'],
  ['site_closed', undefined, 'summary'],
])(
  'maps the refusal %s of %s to the step %s',
  async (code, field, expectedStep) => {
    refuseInduction(api, code, field);

    await submitDraft();

    expect(getUnsentInduction().refusal.step).toBe(expectedStep);
  },
);

it('maps a refused photo upload to the step of its card', async () => {
  acceptInduction(api);
  uploadFile.mockResolvedValue({
    status: 422,
    body: JSON.stringify({ code: 'file_damaged', message: 'damaged' }),
  });

  await submitDraft();

  expect(getUnsentInduction().refusal.step).toBe('safetyCard');
});

it('replaces a refused induction when it is submitted again', async () => {
  refuseInduction(api, 'signature_empty', 'signature.strokes');
  await submitDraft();
  acceptInduction(api);

  await submitDraft();

  expect(session.outbox.getItems()).toEqual([]);
});

it('keeps a prefilled number in the draft after a refusal', async () => {
  updateDraft(session, uninductedSite.id, { cardEdits: {} });
  refuseInduction(api, 'invalid_value', 'safetyCard.sourceMediaId');

  await submitDraft([buildSavedCard({ number: '7700 1234' })]);

  expect(getDraft(session, uninductedSite.id).cardEdits).toEqual({
    safetyCard: { number: '7700 1234', expiryDate: null },
  });
});

it('uploads queued files by relative path after a restart', async () => {
  await submitDraft();
  stopSession();
  acceptInduction(api);

  stopSession = (await openSession(device, session.userId, jest.fn())).start();
  await advanceTime(10);

  const { photoMediaId } = getLastRequest().safetyCard;
  expect(uploadFile.mock.calls[0][0].path).toBe(
    `users/${session.userId}/durable/outbox/${photoMediaId}.jpg`,
  );
});

it('does not show a draft to another user of the phone', async () => {
  const otherSession = await openSession(device, 'user-ben', jest.fn());

  expect(getDraft(otherSession, uninductedSite.id)).toBe(EMPTY_DRAFT);
});
