import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

const SHEET_ANIMATION_MS = 500;

export function waitForSheetAnimation() {
  return advanceTime(SHEET_ANIMATION_MS);
}

/** Also waits for any sheet to finish opening or closing. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await waitForSheetAnimation();
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
