import { screen, userEvent } from '@testing-library/react-native';
import { buildMember } from '../../dev/builders/people';
import { buildBoardEntry } from '../../dev/builders/register';
import { pressControl } from '../support/interactions';
import { openBoard } from './openRegister';

async function openSignInForm(entries = []) {
  const phone = await openBoard(entries);
  await pressControl('Sign someone in');
  return phone;
}

async function submitVisitor({ mobile }) {
  await userEvent.paste(screen.getByLabelText('Full name'), ' Lee Walker ');
  await userEvent.paste(screen.getByLabelText('Company'), 'Metro Timber');
  await userEvent.paste(
    screen.getByLabelText('Mobile number (optional)'),
    mobile,
  );
  await pressControl('Delivery', 'radio');
  await pressControl('Sign in visitor');
}

it('sends a visitor with a trimmed name and an E.164 number', async () => {
  const { api } = await openSignInForm();

  await submitVisitor({ mobile: '0491 570 158' });

  expect(api.listRequests('post', '/attendance')[0].body).toMatchObject({
    reason: 'Delivery',
    attendee: {
      kind: 'visitor',
      fullName: 'Lee Walker',
      company: 'Metro Timber',
      mobile: '+61491570158',
    },
  });
});

it('lists a visitor on the board before the server has the sign-in', async () => {
  await openSignInForm();

  await submitVisitor({ mobile: '' });

  expect(screen.getByRole('button', { name: /Lee Walker/ })).toHaveTextContent(
    /Not inductedNot sent yet$/,
  );
});

it('keeps an invalid number and shows its error', async () => {
  await openSignInForm();

  await submitVisitor({ mobile: '0491' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Check the mobile number and its country.',
  );
  expect(screen.getByLabelText('Mobile number (optional)')).toHaveDisplayValue(
    '0491',
  );
});

it('offers only inducted members who are off site and not blocked', async () => {
  const { api } = await openSignInForm([buildBoardEntry({ userId: 'user-1' })]);
  api.respondTo('get', '/sites/{siteId}/members', () => [
    buildMember({ userId: 'user-1', fullName: 'Member on site' }),
    buildMember({
      userId: 'user-2',
      fullName: 'Member blocked',
      isBlocked: true,
    }),
    buildMember({
      userId: 'user-3',
      fullName: 'Member uninducted',
      inductionState: 'not_inducted',
    }),
    buildMember({ userId: 'user-4', fullName: 'Member eligible' }),
  ]);

  await pressControl('Inducted worker', 'tab');
  await pressControl('Worker, Choose a worker');

  expect(screen.getByText(/^Member /)).toHaveTextContent('Member eligible');
});
