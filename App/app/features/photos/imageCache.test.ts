import { expect, test, vi } from 'vitest';

import { trimImageCache } from './imageCache';

test.each([
  ['100 MB', 3, 40 * 1024 * 1024],
  ['1,000 files', 1001, 1],
])('deletes the oldest file past %s', async (_limit, fileCount, sizeBytes) => {
  const entries = Array.from({ length: fileCount }, (_, index) => ({
    name: `${index}.jpg`,
    sizeBytes,
    modifiedAtMs: index,
  }));
  const deleteFile = vi.fn();

  await trimImageCache({ listFiles: async () => entries, deleteFile });

  expect(deleteFile.mock.calls.map(([file]) => file.name)).toEqual(['0.jpg']);
});
