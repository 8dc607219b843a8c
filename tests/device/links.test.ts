import { Linking } from 'react-native';
import { links } from '../../src/device/native/links';

const LAUNCH_URL = 'tallygate://site/K7M4QX';

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(LAUNCH_URL);
});

async function collectUrls() {
  const urls = [];
  links.subscribe(url => urls.push(url));
  await jest.advanceTimersByTimeAsync(0);
  return urls;
}

it('delivers the launch URL, then each later one', async () => {
  const urls = await collectUrls();

  Linking.addEventListener.mock.lastCall[1]({ url: 'tallygate://site/ABCDEF' });

  expect(urls).toEqual([LAUNCH_URL, 'tallygate://site/ABCDEF']);
});

it('delivers the launch URL of a second activity in the same process', async () => {
  await collectUrls();

  expect(await collectUrls()).toEqual([LAUNCH_URL]);
});

it('does not deliver the launch URL after the listener has unsubscribed', async () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).not.toHaveBeenCalled();
});
