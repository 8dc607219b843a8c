import { screen } from '@testing-library/react-native';
import {
  buildAttendance,
  buildOwnAttendancePage,
} from '../../dev/builders/attendance';
import { buildBoard, buildBoardEntry } from '../../dev/builders/register';
import { buildInductionSummary } from '../../dev/builders/reports';
import {
  buildManagedSite,
  buildMembership,
  buildSite,
} from '../../dev/builders/sites';
import { installFakeApi } from '../../dev/testing/fakeApi';
import { pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

const findSiteRow = () => screen.findByRole('button', { name: /Lot 4 Build/ });

async function renderHome(
  sites,
  { attendance = [], board = buildBoard() } = {},
) {
  const { api, device } = await createLoggedInPhone({ sites });
  api.respondTo('get', '/attendance', () => buildOwnAttendancePage(attendance));
  api.respondTo('get', '/sites/{siteId}/board', () => board);
  await renderApp(device);
  return { api, device };
}

it('shows a worker’s induction and attendance status', async () => {
  await renderHome([buildSite()], { attendance: [buildAttendance()] });

  await screen.findByText('7 h 39 min');
  expect(await findSiteRow()).toHaveTextContent(/InductedOn site$/);
});

it('tells an off-site worker when they last left', async () => {
  const attendance = buildAttendance({ departedAt: '2027-01-14T01:30:00Z' });

  await renderHome([buildSite()], { attendance: [attendance] });

  expect(await screen.findByText('Last left 12:30 pm')).toBeVisible();
});

it('adds up the headcounts of the managed sites', async () => {
  const sites = [buildManagedSite(), buildManagedSite({ id: 'site-2' })];

  await renderHome(sites, { board: buildBoard([buildBoardEntry()]) });

  expect(await screen.findByText('2 on site')).toBeVisible();
});

it('keeps a site’s headcount across an offline restart', async () => {
  const { device } = await renderHome([buildManagedSite()], {
    board: buildBoard([buildBoardEntry()]),
  });
  await advanceTime(2000);
  screen.unmount();
  installFakeApi();
  device.setOnline(false);

  await renderApp(device);

  expect(await findSiteRow()).toHaveTextContent(/1 ?on site/);
});

it('flags people who have been on site for over 12 hours', async () => {
  const board = buildBoard([
    buildBoardEntry({ arrivedAt: '2027-01-13T15:00:00Z' }),
  ]);

  await renderHome([buildManagedSite()], { board });

  expect(await screen.findByText('1 over 12 h')).toBeVisible();
});

it('names a site’s most urgent alert and counts the others', async () => {
  const { api, device } = await createLoggedInPhone({
    sites: [buildManagedSite()],
  });
  api.respondTo('get', '/sites/{siteId}/induction-summary', () =>
    buildInductionSummary({
      failedReportCount: 1,
      expiredCardCount: 3,
      expiringCardCount: 4,
    }),
  );

  await renderApp(device);

  await screen.findByText('1 report failed');
  expect(await findSiteRow()).toHaveTextContent(/1 report failed\+2$/);
});

it('lists an archived site only in the archived section', async () => {
  await renderHome([buildManagedSite({ status: 'archived' })]);
  await screen.findByText('Archived sites');
  expect(screen.queryByText('Lot 4 Build')).toBeNull();

  await pressControl(/Archived sites/);

  expect(await findSiteRow()).toBeVisible();
});

it('lets a blocked worker sign off from the site', async () => {
  const site = buildSite({ membership: buildMembership({ isBlocked: true }) });
  await renderHome([site], { attendance: [buildAttendance()] });
  await pressControl(/Access removed/);

  await pressControl('Sign off');

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('removes a site from Home', async () => {
  const { api } = await renderHome([buildSite()]);
  api.respondTo('post', '/sites/{siteId}/hide', () =>
    api.respondTo('get', '/sites', () => []),
  );
  await pressControl(/Lot 4 Build/);
  await pressControl('Site options');

  await pressControl('Remove from Home');

  expect(
    await screen.findByText('No sites yet. Enter a site code to start.'),
  ).toBeVisible();
});

it('disables removal while the worker is on the site', async () => {
  await renderHome([buildSite()], { attendance: [buildAttendance()] });
  await pressControl(/Lot 4 Build/);

  await pressControl('Site options');

  expect(
    screen.getByRole('button', { name: 'Remove from Home' }),
  ).toBeDisabled();
});
