import { screen, userEvent } from '@testing-library/react-native';
import { buildNotice } from '../../dev/builders/notices';
import { buildManagedSite } from '../../dev/builders/sites';
import { refuseWith } from '../../dev/testing/fakeApi';
import { fillField, pressControl } from '../support/interactions';
import { createLoggedInPhone, renderApp } from '../support/renderApp';

const NOTICES_PATH = '/sites/{siteId}/notices';
const NOTICE_PATH = '/notices/{noticeId}';
const ORDER_PATH = '/sites/{siteId}/notices/order';

let api;

async function openNotices(texts = ['Rule A', 'Rule B']) {
  const phone = await createLoggedInPhone({ sites: [buildManagedSite()] });
  api = phone.api;
  api.respondTo('get', NOTICES_PATH, () =>
    texts.map(text => buildNotice({ id: text, text })),
  );
  await renderApp(phone.device);
  await pressControl(/Lot 4 Build/);
  await pressControl(/Rules & notices/);
}

/** Saves an edit of Rule A after another manager has left the list as `latestNotices`. */
async function saveConflictingEdit(refusal, latestNotices) {
  await openNotices();
  await pressControl('Rule A');
  await fillField('Rule or notice', 'Local text');
  api.respondTo('get', NOTICES_PATH, () => latestNotices);
  api.respondTo('put', NOTICE_PATH, refusal);
  await pressControl('Save');
}

const listShownTexts = () =>
  screen.getAllByText(/^Rule [AB]$/).map(text => text.props.children);

it('moves a notice without dragging', async () => {
  await openNotices();

  await pressControl('Reorder: Rule B');
  await pressControl('Move up');

  expect(api.listRequests('put', ORDER_PATH)[0].body).toEqual({
    previousNoticeIds: ['Rule A', 'Rule B'],
    noticeIds: ['Rule B', 'Rule A'],
  });
});

it('restores the order and says why when a move fails', async () => {
  await openNotices();

  await pressControl('Reorder: Rule B');
  await pressControl('Move up');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^This needs signal/,
  );
  expect(listShownTexts()).toEqual(['Rule A', 'Rule B']);
});

it('refuses a notice of 1,001 characters and keeps it', async () => {
  await openNotices();
  await pressControl('Add rule or notice');
  await fillField('Rule or notice', 'a'.repeat(1001));

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 1,000 characters or fewer.',
  );
  expect(screen.getByText('1001/1000')).toBeVisible();
});

it('saves text that was edited after a lost response', async () => {
  await openNotices();
  await pressControl('Add rule or notice');
  await fillField('Rule or notice', 'Second attempt');
  api.respondTo('post', NOTICES_PATH, ({ body }) =>
    buildNotice({ id: body.id, text: 'First attempt' }),
  );

  await pressControl('Save');

  expect(api.listRequests('put', NOTICE_PATH)[0].body.text).toBe(
    'Second attempt',
  );
});

describe('when another manager has edited the notice', () => {
  beforeEach(() =>
    saveConflictingEdit(refuseWith(409, 'edit_conflict'), [
      buildNotice({ id: 'Rule A', text: 'Remote text', editVersion: 2 }),
    ]),
  );

  it('shows both texts', () => {
    expect(screen.getByText('Remote text')).toBeVisible();
    expect(screen.getByLabelText('Rule or notice')).toHaveDisplayValue(
      'Local text',
    );
  });

  it('replaces their version on a second save', async () => {
    await pressControl('Save');

    expect(api.listRequests('put', NOTICE_PATH)[1].body).toMatchObject({
      text: 'Local text',
      editVersion: 2,
    });
  });
});

it('adds a notice back after another manager has deleted it', async () => {
  await saveConflictingEdit(refuseWith(404, 'not_found'), []);

  await pressControl('Save');

  expect(api.listRequests('post', NOTICES_PATH)[0].body.text).toBe(
    'Local text',
  );
});

it('adds the ticked starter rules', async () => {
  const rule = 'Leads and tools must carry a current test tag.';
  await openNotices([]);
  await pressControl('Pick from common rules');
  await userEvent.press(screen.getByRole('checkbox', { name: rule }));

  await pressControl('Add 1 rule');

  expect(api.listRequests('post', NOTICES_PATH)).toMatchObject([
    { body: { text: rule } },
  ]);
});

it('does not offer a starter rule that the site has', async () => {
  const rule = 'Hard hat, hi-vis and safety boots at all times.';
  await openNotices([rule]);

  await pressControl('Pick from common rules');

  expect(screen.getAllByRole('checkbox')).toHaveLength(9);
  expect(screen.queryByRole('checkbox', { name: rule })).toBeNull();
});
