import { screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Pressable } from 'react-native';
import {
  buildRevisionNotice,
  buildSavedCard,
  buildStrokes,
} from '../../dev/builders/inductions';
import { createFakeDevice } from '../../dev/device/fake/createFakeDevice';
import { pressControl } from '../support/interactions';
import { refuseInduction, renderInduction } from './support';

/** Pressing "Draw" on this device's pad draws a signature of `pointCount` points. */
function createDeviceWithSignature(pointCount) {
  const device = createFakeDevice();
  device.components.SignaturePad = function FakeSignaturePad({
    ref,
    onStrokeEnd,
  }) {
    useImperativeHandle(ref, () => ({
      clear() {},
      readSignature: async () => ({
        strokes: buildStrokes(pointCount),
        pngBase64: 'signature',
      }),
    }));
    return <Pressable role="button" aria-label="Draw" onPress={onStrokeEnd} />;
  };
  return device;
}

it('enables Next once the rules are acknowledged', async () => {
  await renderInduction({
    step: 'rules',
    revision: { notices: [buildRevisionNotice('Hard hats')] },
  });

  await userEvent.press(
    screen.getByRole('checkbox', { name: 'I have read these' }),
  );

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

it.each([
  ['rules', 'No rules or notices yet'],
  ['documents', 'No safety documents yet'],
  ['licences', 'No other licences needed'],
])(
  'explains an empty %s step and enables Next',
  async (step, expectedTitle) => {
    await renderInduction({ step });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  },
);

it('opens the app settings from "Camera access needed"', async () => {
  const { device } = await renderInduction({ step: 'safetyCard' });
  device.camera.takePhoto = async () => 'permission_denied';
  const openAppSettings = jest.spyOn(device.links, 'openAppSettings');
  await pressControl('Take photo');

  await pressControl('Open settings');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

it('keeps the prefilled card when a retake is cancelled', async () => {
  const { device } = await renderInduction({
    step: 'safetyCard',
    savedCards: [buildSavedCard()],
  });
  device.camera.takePhoto = async () => 'cancelled';

  await pressControl('Retake');

  expect(
    screen.getByText('Filled in from My cards. Check it’s current.'),
  ).toBeOnTheScreen();
});

it('warns of an expired card at its step without blocking Next', async () => {
  await renderInduction({
    step: 'safetyCard',
    cardEdits: { expiryDate: '2027-01-13' },
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/^This card has expired/);
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

it('rejects a signature of 9 points', async () => {
  await renderInduction({
    step: 'signature',
    device: createDeviceWithSignature(9),
  });
  await pressControl('Draw');

  await pressControl('Confirm');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /too short to be a signature/,
  );
});

it('accepts a signature of 10 points', async () => {
  await renderInduction({
    step: 'signature',
    device: createDeviceWithSignature(10),
  });
  await pressControl('Draw');

  await pressControl('Confirm');

  expect(await screen.findByText('Check and submit')).toBeOnTheScreen();
});

it('returns to the summary after a card is edited from it', async () => {
  await renderInduction({
    step: 'summary',
    cardEdits: { number: '0048 2217' },
  });
  await pressControl(/^Safety card/);
  await userEvent.paste(screen.getByLabelText('Card number'), '7700 1234');

  await pressControl('Done');

  expect(
    screen.getByRole('button', { name: /^Safety card/ }),
  ).toHaveTextContent(/7700 1234/);
});

it('returns to the step that the server refused, with its values kept', async () => {
  const { api } = await renderInduction({
    step: 'summary',
    cardEdits: { number: '7700 1234' },
  });
  refuseInduction(api, 'card_expired', 'safetyCard.expiryDate');

  await pressControl('Submit');

  expect(await screen.findByLabelText('Card number')).toHaveDisplayValue(
    '7700 1234',
  );
  expect(
    screen.getByText('Your induction wasn’t accepted. Card expired'),
  ).toBeOnTheScreen();
});
