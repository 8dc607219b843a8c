import { screen, userEvent } from '@testing-library/react-native';
import {
  buildHistoryItem,
  buildHistorySummary,
  buildTotals,
} from '../../dev/builders/register';
import { pressControl } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import { openHistory } from './openRegister';

it('starts with the current week at the site', async () => {
  const { getLastQuery } = await openHistory();

  expect(getLastQuery()).toEqual({
    siteId: 'site-1',
    startDate: '2027-01-11',
    endDate: '2027-01-17',
  });
});

it('shows each record in its own site’s zone', async () => {
  await openHistory([
    buildHistoryItem({
      timeZone: 'Australia/Brisbane',
      arrivedAt: '2027-02-28T21:30:00Z',
      departedAt: '2027-03-01T02:00:00Z',
    }),
  ]);

  expect(screen.getByText(/7:30 am – 12:00 pm/)).toBeOnTheScreen();
});

it('shows an auto-closed record as "Not signed off"', async () => {
  await openHistory([
    buildHistoryItem({ status: 'auto_closed', departedAt: null }),
  ]);

  expect(screen.getByText('Not signed off')).toBeOnTheScreen();
});

it('applies a preset with one tap', async () => {
  const { getLastQuery } = await openHistory();
  await pressControl('11 – 17 Jan 2027');

  await pressControl('Last month', 'radio');

  expect(getLastQuery()).toMatchObject({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});

it('reaches a day two years ago in six taps of the calendar', async () => {
  const { getLastQuery } = await openHistory();
  await pressControl('11 – 17 Jan 2027');

  await pressControl('January 2027, choose month and year');
  await pressControl('Previous year');
  await pressControl('Previous year');
  await pressControl('March 2025');
  await pressControl('Wednesday 12 March 2025', 'checkbox');
  await pressControl('Show 12 Mar 2025');

  expect(getLastQuery()).toMatchObject({
    startDate: '2025-03-12',
    endDate: '2025-03-12',
  });
});

it('sends one search for a word typed without a pause', async () => {
  const { api } = await openHistory();
  await pressControl('Search');

  await userEvent.type(screen.getByLabelText('Name, company or reason'), 'mia');
  await advanceTime(500);

  const searches = api
    .listRequests('get', '/history')
    .map(request => request.query.search);
  expect(searches).toEqual([undefined, 'mia']);
});

it('filters by a company chosen from the totals', async () => {
  const { getLastQuery } = await openHistory();
  await pressControl('Totals by person or company');
  await pressControl('Company', 'tab');

  await pressControl(/^Brightline Electrical$/);

  expect(getLastQuery().company).toBe('Brightline Electrical');
});

it('filters by a company chosen under Filters', async () => {
  const { getLastQuery } = await openHistory();
  await pressControl('Filters');
  await pressControl('Company, All companies');

  await pressControl(/^Brightline Electrical/, 'radio');

  expect(getLastQuery().company).toBe('Brightline Electrical');
});

it('shows why a PDF of too many visits was refused', async () => {
  const { device } = await openHistory();
  const body = JSON.stringify({
    code: 'export_too_large',
    message: '',
    limit: 10_000,
  });
  device.transfers.download = async () => ({ status: 422, body });
  await pressControl('Export register');

  await pressControl('Share PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /up to 10,000 visits. Choose Excel/,
  );
});

it('waits 90 s for the server to write a large PDF', async () => {
  const { device } = await openHistory();
  device.transfers.download = jest.fn(() => new Promise(() => undefined));
  await pressControl('Export register');
  await pressControl('Share PDF');

  await advanceTime(90_000);

  expect(device.transfers.download.mock.lastCall[0].signal.aborted).toBe(false);
});

it('requests the next page with the cursor of the last', async () => {
  const { api } = await openHistory();
  api.respondTo('get', '/history', ({ query }) =>
    query.cursor === 'cursor-1'
      ? {
          items: [
            buildHistoryItem({ id: 'attendance-2', fullName: 'Ben Ito' }),
          ],
          nextCursor: null,
        }
      : { items: [buildHistoryItem()], nextCursor: 'cursor-1' },
  );
  await pressControl('11 – 17 Jan 2027');

  await pressControl('This month', 'radio');

  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
});

it('shows a correction on return from the visit', async () => {
  const { api } = await openHistory();
  await pressControl(/Mia Tran/);
  api.respondTo('get', '/history', () => ({
    items: [buildHistoryItem({ isCorrected: true })],
    nextCursor: null,
  }));

  await pressControl('Back');

  expect(await screen.findByText('Corrected')).toBeOnTheScreen();
});

it('mounts only the visible rows of 10,000', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) =>
    buildHistoryItem({
      id: `attendance-${index}`,
      fullName: `Worker ${index}`,
    }),
  );

  await openHistory(
    items,
    buildHistorySummary(buildTotals({ attendanceCount: 10_000 })),
  );

  expect(screen.getByText('10,000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Worker \d+$/).length).toBeLessThan(25);
});
