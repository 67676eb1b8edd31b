import type { KeyValueStorage } from '@app/services/types';

/** redux-persist reads each row once, and a failure would empty an offline cache. */
export function withReadRetry(storage: KeyValueStorage) {
  return {
    getItem: (key: string) =>
      storage.getItem(key).catch(() => storage.getItem(key)),
    setItem: (key: string, value: string) => storage.setItem(key, value),
    removeItem: (key: string) => storage.removeItem(key),
  };
}
