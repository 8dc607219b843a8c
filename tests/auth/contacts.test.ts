import { emailSchema, toE164 } from '../../src/services/auth/contacts';

it.each([
  ['AU', '0491 570 156', '+61491570156'],
  ['AU', '(04) 9157-0156', '+61491570156'],
  ['AU', '+61 0491 570 156', '+61491570156'],
  ['AU', '\u202a+61 491\u00a0570\u00a0156\u202c', '+61491570156'],
  ['NZ', '+61 491 570 156', '+61491570156'],
  ['IN', '9123456789', '+919123456789'],
])('converts a number typed in %s as %j to %s', (country, text, expected) => {
  expect(toE164({ country, text })).toBe(expected);
});

it('trims an e-mail address and ignores its case', () => {
  expect(emailSchema.validateSync(' Mia@Example.com ')).toBe('mia@example.com');
});

it.each(['mia', 'mia@example', 'mia@example..com', 'mia tran@example.com'])(
  'rejects the e-mail address %j',
  email => {
    expect(emailSchema.isValidSync(email)).toBe(false);
  },
);
