/** Settings of the simulated phone. They are cookies, so that the preview's server sees them too. */

export type SwitchName = 'offline' | 'cameraDenied' | 'notch';

export const SETTINGS_CHANGE_EVENT = 'previewsettingschange';

export function readSetting(name: SwitchName | 'clockOffsetMs'): number {
  const cookie = document.cookie
    .split('; ')
    .find(pair => pair.startsWith(`${name}=`));
  return Number(cookie?.split('=')[1] ?? 0);
}

export function isSwitchOn(name: SwitchName): boolean {
  return readSetting(name) === 1;
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  document.cookie = `${name}=${Number(isOn)}; path=/`;
  window.dispatchEvent(new Event(SETTINGS_CHANGE_EVENT));
}
