import {
  buildRevisionDocument,
  buildRevisionNotice,
  buildSavedCard,
  buildStrokes,
} from '../../dev/builders/inductions';
import { buildRevision } from '../../dev/builders/sites';
import { applyUnsentCards } from '../../src/services/cards/savedCards';
import {
  findStepError,
  findSubmitError,
  resolveAnswers,
} from '../../src/services/induction/inductionAnswers';
import { EMPTY_DRAFT } from '../../src/services/induction/inductionDrafts';
import { toCalendarDate } from '../../src/utils/time';

const TODAY = '2027-01-14';

/** By default, a signed draft with a saved safety card, at a site with no other requirement. */
function buildAnswers({
  draft = {},
  revision = {},
  savedCards = [buildSavedCard()],
  openedVersionIds = [],
}) {
  const signature = { strokes: buildStrokes(12), path: 'signature.png' };
  return resolveAnswers({
    draft: { ...EMPTY_DRAFT, signature, ...draft },
    revision: buildRevision(revision),
    savedCards: applyUnsentCards(savedCards, []),
    isVersionOpened: versionId => openedVersionIds.includes(versionId),
  });
}

it('clears the acknowledgement when a notice was added after it', () => {
  const answers = buildAnswers({
    draft: {
      rulesAcknowledgement: {
        acknowledgedAt: '2027-01-14T03:00:00Z',
        noticeTexts: ['Hard hats'],
      },
    },
    revision: { notices: ['Hard hats', 'Crane lift'].map(buildRevisionNotice) },
  });

  expect(answers.rulesAcknowledgedAt).toBeNull();
});

it('does not count an earlier version of a required document as opened', () => {
  const answers = buildAnswers({
    revision: {
      safetyDocuments: [buildRevisionDocument({ versionId: 'document-1-v2' })],
    },
    openedVersionIds: ['document-1-v1'],
  });

  expect(findStepError('documents', answers)).toBe(
    'Open 1 more document to continue',
  );
});

it('does not require an optional document to be opened', () => {
  const answers = buildAnswers({
    revision: { safetyDocuments: [buildRevisionDocument({ required: false })] },
  });

  expect(findStepError('documents', answers)).toBeUndefined();
});

it.each([
  [{}, 'Add a photo to continue'],
  [{ photoPath: 'card.jpg', number: '  ' }, 'Enter the number to continue'],
  [
    { photoPath: 'card.jpg', number: '7'.repeat(51) },
    'Use 50 characters or fewer.',
  ],
  [
    { photoPath: 'card.jpg', number: '7' },
    'Choose a date or tick “Doesn’t expire”',
  ],
])(
  'reports the first invalid field of the card %j',
  (safetyCard, expectedError) => {
    const answers = buildAnswers({
      draft: { cardEdits: { safetyCard } },
      savedCards: [],
    });

    expect(findStepError('safetyCard', answers)).toBe(expectedError);
  },
);

it('names the required licence that is incomplete', () => {
  const answers = buildAnswers({
    revision: { requiredLicenceTypes: ['Forklift'] },
  });

  expect(findSubmitError(answers, TODAY)).toBe(
    'Forklift: Add a photo to continue',
  );
});

it('prefills a licence whose saved type differs only in case', () => {
  const answers = buildAnswers({
    revision: { requiredLicenceTypes: ['First Aid'] },
    savedCards: [buildSavedCard({ licenceType: 'first aid', number: 'FA 12' })],
  });

  expect(answers.licences).toMatchObject([
    { licenceType: 'First Aid', number: 'FA 12', isPrefilled: true },
  ]);
});

it('keeps the saved photo when only the number is edited', () => {
  const answers = buildAnswers({
    draft: { cardEdits: { safetyCard: { number: '99' } } },
  });

  expect(answers.safetyCard).toMatchObject({
    number: '99',
    photo: { mediaId: 'saved-photo-1' },
  });
});

it('accepts a card at 17:00 on its expiry date in Los Angeles', () => {
  const answers = buildAnswers({
    savedCards: [buildSavedCard({ expiryDate: '2027-03-10' })],
  });
  const today = toCalendarDate(
    '2027-03-10T17:00:00-08:00',
    'America/Los_Angeles',
  );

  expect(findSubmitError(answers, today)).toBeUndefined();
});

it('does not block Submit for an expired licence', () => {
  const answers = buildAnswers({
    revision: { requiredLicenceTypes: ['Forklift'] },
    savedCards: [
      buildSavedCard(),
      buildSavedCard({ licenceType: 'Forklift', expiryDate: '2026-06-30' }),
    ],
  });

  expect(findSubmitError(answers, TODAY)).toBeUndefined();
});
