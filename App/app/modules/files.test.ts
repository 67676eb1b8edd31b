import {
  copyFile,
  exists,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import { files } from './files';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => btoa(String.fromCharCode(...bytes)),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const QUEUED_FILE = { directory: 'uploads', name: 'a.jpg' };

beforeEach(() => jest.resetAllMocks());

test('copies a picked image into the documents directory', async () => {
  await files.copyFile('file:///tmp/b.jpg', QUEUED_FILE);

  expect(copyFile).toHaveBeenCalledWith(
    'file:///tmp/b.jpg',
    '/documents/photo-uploads/a.jpg',
  );
});

test('writes under a temporary name, then renames', async () => {
  await files.writeFile(
    { directory: 'cache', name: 'a.jpg' },
    Uint8Array.of(0xff, 0xd8, 0xff),
  );

  expect(writeFile).toHaveBeenCalledWith(
    '/caches/photos/a.jpg.partial',
    '/9j/',
    'base64',
  );
  expect(moveFile).toHaveBeenCalledWith(
    '/caches/photos/a.jpg.partial',
    '/caches/photos/a.jpg',
  );
});

test('lists files by their relative names', async () => {
  readDir.mockResolvedValue([
    { name: 'a.jpg', size: 9, mtime: new Date(5000) },
  ]);

  expect(await files.listFiles('cache')).toEqual([
    { directory: 'cache', name: 'a.jpg', sizeBytes: 9, modifiedAtMs: 5000 },
  ]);
});

test('ignores the deletion of a missing file', async () => {
  unlink.mockRejectedValue(new Error('ENOENT'));
  exists.mockResolvedValue(false);

  await expect(files.deleteFile(QUEUED_FILE)).resolves.toBeUndefined();
});

test('appends a file to a form by its URI', () => {
  const form = { append: jest.fn() };

  files.appendToForm(form, 'file', QUEUED_FILE);

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/photo-uploads/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
