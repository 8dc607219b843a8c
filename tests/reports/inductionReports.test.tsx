import { screen, userEvent } from '@testing-library/react-native';
import {
  buildFailedReport,
  buildInductionListItem,
  buildInductionPage,
  buildQueuedReport,
} from '../../dev/builders/reports';
import { buildManagedSite } from '../../dev/builders/sites';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

const LIST_PATH = '/sites/{siteId}/inductions';

async function openReports(respond) {
  const { api, device } = await createLoggedInPhone({
    sites: [buildManagedSite()],
  });
  api.respondTo('get', LIST_PATH, respond);
  await renderApp(device);
  await userEvent.press(await screen.findByText('Lot 4 Build'));
  await userEvent.press(await screen.findByText('Induction reports'));
  return api;
}

function buildPageWith(report) {
  return buildInductionPage({
    items: [buildInductionListItem({ report })],
    failedReportCount: report?.status === 'failed' ? 1 : 0,
  });
}

it('offers the site code when there are no inductions', async () => {
  await openReports(() => buildInductionPage({ items: [] }));

  expect(await screen.findByText('Share the site code')).toBeVisible();
});

it('shows an induction without a report as pending upload', async () => {
  await openReports(() => buildPageWith(null));

  expect(await screen.findByText('Pending upload')).toBeVisible();
});

it('sends the search and the status filter to the server', async () => {
  const api = await openReports(() => buildInductionPage());

  await userEvent.press(await screen.findByRole('tab', { name: 'Failed' }));
  await userEvent.paste(
    screen.getByLabelText('Search name or company'),
    ' mia ',
  );
  await advanceTime(300);

  expect(api.listRequests('get', LIST_PATH).at(-1).query).toEqual({
    search: 'mia',
    status: 'failed',
  });
});

it('loads the next page at the end of the list', async () => {
  const olderItem = buildInductionListItem({
    id: 'induction-2',
    fullName: 'Ben Ito',
  });

  await openReports(({ query }) =>
    query.cursor === 'induction-1'
      ? buildInductionPage({ items: [olderItem] })
      : buildInductionPage({ nextCursor: 'induction-1' }),
  );

  expect(await screen.findByText('Ben Ito')).toBeVisible();
});

it('polls until a queued report has an outcome', async () => {
  const api = await openReports(() => buildPageWith(buildQueuedReport()));
  await screen.findByText(/^Next try/);
  api.respondTo('get', LIST_PATH, () => buildPageWith(buildFailedReport()));

  await advanceTime(20_000);

  expect(
    screen.getByText('Report failed: office@example.com doesn’t accept mail.'),
  ).toBeVisible();
  expect(api.listRequests('get', LIST_PATH)).toHaveLength(2);
});

it('shows failed reports as queued after Resend', async () => {
  const api = await openReports(() => buildPageWith(buildFailedReport()));
  const resendButton = await screen.findByRole('button', { name: 'Resend' });
  api.respondTo('post', '/sites/{siteId}/reports/resend', () =>
    api.respondTo('get', LIST_PATH, () => buildPageWith(buildQueuedReport())),
  );

  await userEvent.press(resendButton);

  expect(await screen.findByText(/^Next try/)).toBeVisible();
});
