import { parseApiUrl } from '../../src/device/native/apiUrl';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://sites.example.com/api/')).toBe(
    'https://sites.example.com/api',
  );
});

it.each([undefined, '', 'sites.example.com', 'https://'])(
  'names API_URL when it is %p',
  setting => {
    expect(() => parseApiUrl(setting)).toThrow(
      'API_URL must be an http or https URL',
    );
  },
);
