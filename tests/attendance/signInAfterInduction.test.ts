import { buildAttendance } from '../../dev/builders/attendance';
import { buildRevision, buildSite } from '../../dev/builders/sites';
import { refuseWith } from '../../dev/testing/fakeApi';
import { signInToSite } from '../../src/services/attendance/attendanceWrites';
import { resolveAnswers } from '../../src/services/induction/inductionAnswers';
import { getDraft } from '../../src/services/induction/inductionDrafts';
import { submitInduction } from '../../src/services/induction/submitInduction';
import {
  acceptInduction,
  fillDraft,
  startInductionSession,
  uninductedSite,
} from '../induction/support';
import { advanceTime } from '../support/renderApp';

/** Has a sign-in at `site` refused with `code`, then submits an induction for `uninductedSite`. */
async function inductAfterRefusedSignIn(site, code) {
  const { api, session, user } = await startInductionSession();
  api.respondTo('post', '/attendance', refuseWith(403, code));
  signInToSite(session, { site, profile: user, reason: 'Delivery' });
  await advanceTime(10);

  acceptInduction(api);
  api.respondTo('post', '/attendance', ({ body }) =>
    api.listRequests('post', '/inductions').length > 0
      ? buildAttendance(body)
      : refuseWith(403, code)(),
  );
  await fillDraft(session);
  const answers = resolveAnswers({
    draft: getDraft(session, uninductedSite.id),
    revision: buildRevision(),
    savedCards: [],
    isVersionOpened: () => false,
  });
  await submitInduction(session, uninductedSite, answers);
  await advanceTime(10);
  return session.outbox
    .getItems()
    .filter(item => item.command.kind === 'sign_in');
}

it('sends a sign-in that lacked an induction again, behind the new induction', async () => {
  const unsentSignIns = await inductAfterRefusedSignIn(
    uninductedSite,
    'induction_required',
  );

  expect(unsentSignIns).toEqual([]);
});

it('leaves a sign-in at another site refused', async () => {
  const unsentSignIns = await inductAfterRefusedSignIn(
    buildSite({ id: 'site-2' }),
    'induction_required',
  );

  expect(unsentSignIns).toMatchObject([
    { refusal: { code: 'induction_required' } },
  ]);
});

it('leaves a sign-in refused for another cause', async () => {
  const unsentSignIns = await inductAfterRefusedSignIn(
    uninductedSite,
    'site_closed',
  );

  expect(unsentSignIns).toMatchObject([{ refusal: { code: 'site_closed' } }]);
});
