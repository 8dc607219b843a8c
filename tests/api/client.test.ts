import axios from 'axios';
import { createApiClient } from '../../src/services/api/client';
import { describeError } from '../../src/services/api/describeError';
import {
  ApiError,
  isRefusal,
  NetworkError,
} from '../../src/services/api/errors';
import { buildUrl } from '../../src/services/api/urls';

function getProfileFrom(response) {
  axios.defaults.adapter = async config => ({
    headers: {},
    config,
    ...response,
  });
  return createApiClient('https://api.test').get('/me');
}

it.each([200, 403])(
  'treats an HTML page with status %d as a network error',
  async status => {
    const request = getProfileFrom({ status, data: '<html>Site Wi-Fi</html>' });

    await expect(request).rejects.toBeInstanceOf(NetworkError);
  },
);

it('describes a rate limit with its Retry-After delay', async () => {
  const response = {
    status: 429,
    headers: { 'retry-after': '1490' },
    data: { code: 'rate_limited', message: '' },
  };

  const description = await getProfileFrom(response).catch(describeError);

  expect(description).toBe('Too many tries. Try again in 25\u00a0min.');
});

it('describes an unknown error code in general words', () => {
  const error = new ApiError(409, { code: 'added_later', message: '' });

  expect(describeError(error)).toBe('Something went wrong. Try again.');
});

it.each([
  [401, false],
  [403, true],
  [408, false],
  [422, true],
  [429, false],
  [500, false],
])('classifies status %d as refusal: %s', (status, expected) => {
  expect(
    isRefusal(new ApiError(status, { code: 'forbidden', message: '' })),
  ).toBe(expected);
});

it('escapes URL parameters and omits unset ones', () => {
  const url = buildUrl('/sites/{siteId}', {
    path: { siteId: 'a/b' },
    query: { search: 'M&J +', cursor: null },
  });

  expect(url).toBe('/sites/a%2Fb?search=M%26J%20%2B');
});
