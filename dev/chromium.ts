import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for `CHROMIUM_PATH`, or else for the first Chromium on `PATH`. */
export function getChromiumLaunchOptions() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  return {
    executablePath: process.env.CHROMIUM_PATH ?? candidates.find(existsSync),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
}

/** Also lets a `file://` page read other files, as the phone's WebView allows the viewer page to. */
export function getFileAccessLaunchOptions() {
  const options = getChromiumLaunchOptions();
  return {
    ...options,
    args: [...options.args, '--allow-file-access-from-files'],
  };
}
