import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from '../../src/device/native/filePicker';
import { toAbsolutePath } from '../../src/device/native/paths';
import { contentsByPath, resetFileSystem } from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const OPTIONS = { targetDirectory: 'picked', allowsMultiple: true };

beforeEach(() => {
  resetFileSystem();
  pick.mockResolvedValue([
    {
      uri: 'content://1',
      name: '../Level 2.pdf',
      type: 'application/pdf',
      size: null,
    },
  ]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    contentsByPath.set(`/app/cache/copy 1/${fileName}`, '12345');
    return [
      { status: 'success', localUri: `file:///app/cache/copy%201/${fileName}` },
    ];
  });
});

it('returns the original name, a generated path and the measured size', async () => {
  expect(await filePicker.pickFiles(OPTIONS)).toEqual([
    {
      name: '../Level 2.pdf',
      path: expect.stringMatching(/^picked\/[\da-f-]{36}$/),
      sizeBytes: 5,
      mimeType: 'application/pdf',
    },
  ]);
});

it('leaves no copy in the cache directory', async () => {
  const [file] = await filePicker.pickFiles(OPTIONS);

  expect([...contentsByPath.keys()]).toEqual([toAbsolutePath(file.path)]);
});

it('resolves to no files when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFiles(OPTIONS)).toEqual([]);
});

it('rejects with the cause of a failed copy', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(filePicker.pickFiles(OPTIONS)).rejects.toThrow('ENOSPC');
});
