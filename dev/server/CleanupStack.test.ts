import { expect, test, vi } from 'vitest';

import { CleanupStack } from './CleanupStack';

test('runs the remaining callbacks after one rejects', async () => {
  const cleanup = new CleanupStack();
  const dropDatabase = vi.fn();
  cleanup.defer(dropDatabase);
  cleanup.defer(() => Promise.reject(new Error('Browser has crashed')));

  await expect(cleanup.dispose()).rejects.toMatchObject({
    errors: [{ message: 'Browser has crashed' }],
  });

  expect(dropDatabase).toHaveBeenCalledOnce();
});
