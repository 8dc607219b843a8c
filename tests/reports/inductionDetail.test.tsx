import { screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../../dev/builders/accounts';
import {
  buildFailedReport,
  buildInductionDetail,
  buildInductionEvidence,
  buildInductionPage,
} from '../../dev/builders/reports';
import { buildManagedSite } from '../../dev/builders/sites';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

async function openInduction(overrides = {}) {
  const user = buildUser({ id: 'user-sam', fullName: 'Sam Okafor' });
  const { api, device } = await createLoggedInPhone({
    user,
    sites: [buildManagedSite()],
  });
  api.respondTo('get', '/sites/{siteId}/inductions', () =>
    buildInductionPage(),
  );
  api.respondTo('get', '/inductions/{inductionId}', () =>
    buildInductionDetail(overrides),
  );
  await renderApp(device);
  for (const text of ['Lot 4 Build', 'Induction reports', 'Mia Tran']) {
    await userEvent.press(await screen.findByText(text));
  }
  await screen.findByText('Safety card');
  return device;
}

it('shows the notices as the worker ticked them', async () => {
  await openInduction();

  await userEvent.press(screen.getByText('Ticked 4 January 2027, 7:06 am'));

  expect(await screen.findByText('Hard hats at all times.')).toBeOnTheScreen();
});

it('opens a card’s photo full screen', async () => {
  await openInduction();

  await userEvent.press(screen.getByText('Safety card'));

  const photo = await screen.findByLabelText('Photo: Safety card');
  expect(photo.props.source.uri).toContain('media-card-1');
});

it('shares the downloaded PDF', async () => {
  const device = await openInduction();
  const shareFile = jest.spyOn(device.sharing, 'shareFile');

  await userEvent.press(screen.getByRole('button', { name: 'Share PDF' }));
  await advanceTime(10);

  const [{ path }] = shareFile.mock.lastCall;
  expect(device.fileContentsByPath.get(path)).toBe(
    'content of https://api.test/inductions/induction-1/pdf',
  );
});

it('offers no PDF while the induction is pending upload', async () => {
  await openInduction({
    evidence: buildInductionEvidence({ status: 'pending_upload' }),
    report: null,
  });

  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});

it('says that Resend needs signal', async () => {
  await openInduction({ report: buildFailedReport() });

  await userEvent.press(screen.getByRole('button', { name: 'Resend' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs signal/);
});

it('lists a licence that the site has required since', async () => {
  await openInduction({
    outstanding: {
      revisionNumber: 2,
      documents: [],
      notices: [],
      licenceTypes: ['Forklift'],
    },
  });

  expect(screen.getByText('Missing since this induction')).toBeVisible();
  expect(screen.getByText('Forklift')).toBeVisible();
});

it('lists a document version that was opened later', async () => {
  const subject = { kind: 'document', title: 'Site safety plan', version: 2 };

  await openInduction({
    updates: [{ id: 'update-1', occurredAt: '2027-01-10T20:00:00Z', subject }],
  });

  expect(
    screen.getByText('Version 2\nOpened 11 January 2027, 7:00 am'),
  ).toBeVisible();
});
