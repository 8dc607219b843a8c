import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { createCamera } from '../../src/device/native/camera';
import { toAbsolutePath } from '../../src/device/native/paths';
import { contentsByPath, mkdir, resetFileSystem } from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeNativeFs'),
);
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

const camera = createCamera();

beforeEach(() => {
  resetFileSystem();
  contentsByPath.set('/tmp/resized.jpg', 'resized');
  ImagePicker.openCamera.mockResolvedValue({ path: 'file:///tmp/resized.jpg' });
});

it('asks for at most 1600 px at quality 0.8', async () => {
  await camera.takePhoto('draft/card.jpg');

  expect(ImagePicker.openCamera.mock.lastCall[0]).toMatchObject({
    compressImageMaxWidth: 1600,
    compressImageMaxHeight: 1600,
    compressImageQuality: 0.8,
  });
});

it('moves the photo out of the temporary directory', async () => {
  const result = await camera.takePhoto('draft/card.jpg');

  expect(result).toBe('saved');
  expect([...contentsByPath]).toEqual([
    [toAbsolutePath('draft/card.jpg'), 'resized'],
  ]);
});

if (Platform.OS === 'android') {
  it('deletes the full-size original', async () => {
    await mkdir('/external/files/Pictures');
    contentsByPath.set('/external/files/Pictures/image-1.jpg', 'original');

    await camera.takePhoto('draft/card.jpg');

    expect([...contentsByPath.values()]).toEqual(['resized']);
  });

  it('deletes an original that a killed process left behind', async () => {
    await mkdir('/external/files/Pictures');
    contentsByPath.set('/external/files/Pictures/image-1.jpg', 'original');

    createCamera();
    await jest.advanceTimersByTimeAsync(0);

    expect([...contentsByPath.values()]).not.toContain('original');
  });
}

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'permission_denied'],
  ['E_NO_LIBRARY_PERMISSION', 'permission_denied'],
])('maps %s to %s', async (code, expected) => {
  ImagePicker.openPicker.mockRejectedValue({ code });

  expect(await camera.choosePhoto('draft/card.jpg')).toBe(expected);
});

it('rethrows any other error', async () => {
  ImagePicker.openCamera.mockRejectedValue({ code: 'E_LOW_MEMORY_ERROR' });

  await expect(camera.takePhoto('draft/card.jpg')).rejects.toEqual({
    code: 'E_LOW_MEMORY_ERROR',
  });
});

it('keeps the previous photo when a retake is cancelled', async () => {
  await camera.takePhoto('draft/card.jpg');
  ImagePicker.openCamera.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  await camera.takePhoto('draft/card.jpg');

  expect(contentsByPath.get(toAbsolutePath('draft/card.jpg'))).toBe('resized');
});
