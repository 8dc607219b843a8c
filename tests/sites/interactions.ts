import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../src/services/api/errors';
import { advanceTime } from '../support/renderApp';

/** Long enough for a sheet to finish opening or closing. */
const TRANSITION_MS = 500;

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(TRANSITION_MS);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Builds a fake response that refuses the request with `code`. */
export function refuseWith(status, code) {
  return () => {
    throw new ApiError(status, { code, message: code });
  };
}
