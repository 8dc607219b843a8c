import Share from 'react-native-share';
import { files } from '../../src/device/native/files';
import { sharing } from '../../src/device/native/sharing';
import { exists, readDir, resetFileSystem } from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeNativeFs'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(async () => {
  resetFileSystem();
  await files.writeBase64('plan', 'content');
});

function sharePlan(fileName) {
  return sharing.shareFile({
    path: 'plan',
    fileName,
    mimeType: 'application/pdf',
  });
}

async function listSharedFileNames() {
  return (await readDir('/app/cache/share')).map(({ name }) => name);
}

it('shares a copy in the cache directory under a valid file name', async () => {
  await sharePlan('Level 1/2 #4.pdf');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///app/cache/share/Level%201-2%20%234.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('removes the previous copy', async () => {
  await sharePlan('First.pdf');

  await sharePlan('Second.pdf');

  expect(await listSharedFileNames()).toEqual(['Second.pdf']);
});

it('removes the last copy on request', async () => {
  await sharePlan('First.pdf');

  await sharing.removeSharedCopy();

  expect(await exists('/app/cache/share/First.pdf')).toBe(false);
});

it('resolves a removal when nothing has been shared', async () => {
  await expect(sharing.removeSharedCopy()).resolves.toBeUndefined();
});

it('truncates a name to 255 bytes and keeps its extension', async () => {
  await sharePlan(`${'图'.repeat(200)}.pdf`);

  expect(await listSharedFileNames()).toEqual([`${'图'.repeat(83)}.pdf`]);
});
