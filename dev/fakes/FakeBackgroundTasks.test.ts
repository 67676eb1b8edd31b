import { expect, test } from 'vitest';

import { FakeBackgroundTasks } from './FakeBackgroundTasks';
import { MemoryPersistence } from './MemoryPersistence';

function createTasksInBackground() {
  return new FakeBackgroundTasks(
    { os: 'android', androidApiLevel: 31 },
    { isForeground: () => false },
    new MemoryPersistence(),
  );
}

test('refuses a background start under battery optimization', async () => {
  const tasks = createTasksInBackground();

  await expect(tasks.setForegroundServiceEnabled(true)).rejects.toThrow(
    'Android refused',
  );
});

test('allows a background start without battery optimization', async () => {
  const tasks = createTasksInBackground();
  tasks.setBatteryOptimized(false);

  await tasks.setForegroundServiceEnabled(true);

  expect(tasks.isForegroundServiceRunning).toBe(true);
});
