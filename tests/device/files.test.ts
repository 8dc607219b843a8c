import { files } from '../../src/device/native/files';
import { toAbsolutePath } from '../../src/device/native/paths';
import {
  contentsByPath,
  pathsExcludedFromBackup,
  resetFileSystem,
} from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeNativeFs'),
);

beforeEach(resetFileSystem);

it('writes files under a directory that is excluded from backups', async () => {
  await files.writeBase64('users/1/card.jpg', 'photo');

  expect([...contentsByPath.keys()]).toEqual([
    '/app/My Documents/data/files/users/1/card.jpg',
  ]);
  expect([...pathsExcludedFromBackup]).toEqual(['/app/My Documents/data']);
});

it('percent-encodes a file URI', async () => {
  expect(await files.getUri('plans/Level #2.pdf')).toBe(
    'file:///app/My%20Documents/data/files/plans/Level%20%232.pdf',
  );
});

it.each(['copy', 'move'])('replaces the target of a %s', async method => {
  await files.writeBase64('a/source', 'new');
  await files.writeBase64('b/target', 'old');

  await files[method]('a/source', 'b/target');

  expect(contentsByPath.get(toAbsolutePath('b/target'))).toBe('new');
});

it('ignores the removal of a missing path', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

it('lists the files of a directory by relative path, without subdirectories', async () => {
  await files.writeBase64('plans/a.pdf', '12345');
  await files.writeBase64('plans/thumbnails/a.jpg', '1');

  expect(await files.listFiles('plans')).toEqual([
    { name: 'a.pdf', path: 'plans/a.pdf', sizeBytes: 5 },
  ]);
});

it('lists a missing directory as empty', async () => {
  expect(await files.listFiles('missing')).toEqual([]);
});
