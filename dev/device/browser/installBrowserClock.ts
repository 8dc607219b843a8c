import type { Clock } from '../../../src/device';
import { readSetting, SETTINGS_CHANGE_EVENT } from './previewSettings';

/** Shifts `Date.now` itself, because libraries read it too: TanStack Query dates its data by it. */
export function installBrowserClock(): Clock {
  const getSystemTime = Date.now;
  let offsetMs = readSetting('clockOffsetMs');
  window.addEventListener(SETTINGS_CHANGE_EVENT, () => {
    offsetMs = readSetting('clockOffsetMs');
  });
  Date.now = () => getSystemTime() + offsetMs;
  return Date;
}
