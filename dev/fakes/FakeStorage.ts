import type { KeyValueStorage } from '@app/services/types';

import type { Persistence } from './MemoryPersistence';

const KEY_PREFIX = 'storage:';

export class FakeStorage implements KeyValueStorage {
  private readonly persistence: Persistence;

  constructor(persistence: Persistence) {
    this.persistence = persistence;
  }

  async getItem(key: string): Promise<string | null> {
    return this.persistence.getItem(KEY_PREFIX + key);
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
