import {
  describeExpiry,
  getExpiryStatus,
} from '../../src/services/cards/cardExpiry';

const TODAY = '2027-01-14';

it.each([
  [null, 'valid'],
  ['2027-01-13', 'expired'],
  ['2027-01-14', 'expiring'],
  ['2027-02-13', 'expiring'],
  ['2027-02-14', 'valid'],
])(
  'classifies the expiry date %s as %s on 14 January',
  (expiryDate, expectedStatus) => {
    expect(getExpiryStatus(expiryDate, TODAY)).toBe(expectedStatus);
  },
);

it.each([
  [null, 'Doesn’t expire'],
  ['2027-01-13', 'Expired 13 Jan 2027'],
  ['2027-01-14', 'Expires 14 Jan 2027'],
])('describes the expiry date %s as "%s"', (expiryDate, expectedText) => {
  expect(describeExpiry(expiryDate, TODAY)).toBe(expectedText);
});
