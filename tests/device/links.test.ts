import { Linking } from 'react-native';
import { createLinks } from '../../src/device/native/links';

const LAUNCH_URL = 'tallygate://site/K7M4QX';

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(LAUNCH_URL);
});

async function collectUrls(links) {
  const urls = [];
  links.subscribe(url => urls.push(url));
  await jest.advanceTimersByTimeAsync(0);
  return urls;
}

it('delivers the launch URL, then each later one', async () => {
  const urls = await collectUrls(createLinks());

  Linking.addEventListener.mock.lastCall[1]({ url: 'tallygate://site/ABCDEF' });

  expect(urls).toEqual([LAUNCH_URL, 'tallygate://site/ABCDEF']);
});

it('does not repeat the launch URL to a later subscriber', async () => {
  const links = createLinks();
  await collectUrls(links);

  expect(await collectUrls(links)).toEqual([]);
});

it('keeps the launch URL when the first subscriber leaves before it arrives', async () => {
  const links = createLinks();
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(await collectUrls(links)).toEqual([LAUNCH_URL]);
});
