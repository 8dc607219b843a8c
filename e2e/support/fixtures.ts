import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { createUser, type ApiUser } from '../../dev/actions/accounts';
import { setServerTime } from '../../dev/backend/control';
import { startBackend, type Backend } from '../../dev/backend/startBackend';
import { buildViteConfig } from '../../dev/preview/viteConfig';
import { testLogins } from '../../dev/testLogins';
import { logIn, setPhoneSetting } from './phone';

/** Thursday 14 January 2027, 2:41 pm in Sydney. The clock runs on from there. */
const START_TIME = '2027-01-14T14:41:00+11:00';

/** The browser reports each failed request, and react-native-modal asks for Android's back button. */
const PREVIEW_ONLY_ERROR =
  /^(Failed to load resource|WebSocket connection to|BackHandler is not supported)/;

interface Fixtures {
  /** Holds the database and media of `backend`. */
  dataDirectory: string;
  /** A real server with an empty database, for this test alone. */
  backend: Backend;
  previewUrl: string;
  phones: Page[];
  /** The time of the server and of every phone. */
  clock: {
    now(): number;
    setTime(instant: string | number): Promise<void>;
    advanceMinutes(minutes: number): Promise<void>;
  };
  /** Opens the app on a new phone. With `user`, it also logs in. */
  openApp(user?: { mobile: string }): Promise<Page>;
  /** Sam Okafor, with no sites. */
  manager: ApiUser;
  /** Mia Tran, with no sites. */
  worker: ApiUser;
}

export const test = base.extend<Fixtures>({
  async dataDirectory({}, use) {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tallygate-'));
    await use(dataDirectory);
    await rm(dataDirectory, { recursive: true, maxRetries: 3 });
  },

  async backend({ dataDirectory }, use) {
    const backend = await startBackend({ dataDirectory, logFilter: 'error' });
    await use(backend);
    await backend.stop();
  },

  async previewUrl({ backend }, use) {
    const { preview } = await import('vite');
    const server = await preview({
      ...buildViteConfig('production', backend),
      logLevel: 'silent',
      preview: { port: 0 },
    });
    await use(server.resolvedUrls.local[0]);
    await server.close();
  },

  async phones({}, use) {
    await use([]);
  },

  async clock({ backend, phones }, use) {
    let offsetMs = 0;
    const now = () => Date.now() + offsetMs;
    async function setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
      await setServerTime(backend, now());
      await Promise.all(
        phones.map(page => setPhoneSetting(page, 'clockOffsetMs', offsetMs)),
      );
    }
    await setTime(START_TIME);
    await use({
      now,
      setTime,
      advanceMinutes: minutes => setTime(now() + minutes * 60_000),
    });
  },

  async openApp({ browser, backend, previewUrl, phones, clock }, use) {
    const errors = [];
    await use(async user => {
      const page = await (await browser.newContext()).newPage();
      phones.push(page);
      page.on('pageerror', error => errors.push(error.stack));
      page.on(
        'console',
        message => message.type() === 'error' && errors.push(message.text()),
      );
      await setPhoneSetting(page, 'notch', 1);
      await setPhoneSetting(page, 'clockOffsetMs', clock.now() - Date.now());
      await page.goto(previewUrl);
      if (user) {
        await logIn(page, backend, user.mobile);
        await expect(
          page.getByRole('button', { name: 'Settings' }),
        ).toBeVisible();
      }
      return page;
    });
    await Promise.all(phones.map(page => page.context().close()));
    expect(
      errors.filter(error => !PREVIEW_ONLY_ERROR.test(error)),
      'console errors',
    ).toEqual([]);
  },

  // Depending on `clock` dates these accounts, and all that they do, by the test's time.
  async manager({ backend, clock: _clock }, use) {
    await use(await createUser(backend, testLogins.manager));
  },

  async worker({ backend, clock: _clock }, use) {
    await use(await createUser(backend, testLogins.inductedWorker));
  },
});

export { expect };
