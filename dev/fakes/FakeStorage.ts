import type { KeyValueStorage } from '@app/services/types';

import type { Persistence } from './MemoryPersistence';

const KEY_PREFIX = 'storage:';
/** Android writes a larger row, but cannot read it into its `CursorWindow`. */
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  private readonly persistence: Persistence;

  constructor(persistence: Persistence) {
    this.persistence = persistence;
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.persistence.getItem(KEY_PREFIX + key);
    if (
      value &&
      new TextEncoder().encode(value).length > MAX_READABLE_ROW_BYTES
    ) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.persistence.setItem(KEY_PREFIX + key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.persistence.removeItem(KEY_PREFIX + key);
  }

  async getAllKeys(): Promise<string[]> {
    const keys: string[] = [];
    for (let index = 0; index < this.persistence.length; index++) {
      const key = this.persistence.key(index);
      if (key?.startsWith(KEY_PREFIX)) keys.push(key.slice(KEY_PREFIX.length));
    }
    return keys;
  }
}
