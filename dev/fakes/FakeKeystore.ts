import type { Keystore } from '@app/services/types';

import type { Persistence } from './MemoryPersistence';

const SECRET_KEY = 'keystore:secret';

export class FakeKeystore implements Keystore {
  private readonly persistence: Persistence;

  constructor(persistence: Persistence) {
    this.persistence = persistence;
  }

  async read(): Promise<string | null> {
    return this.persistence.getItem(SECRET_KEY);
  }

  async write(secret: string): Promise<void> {
    this.persistence.setItem(SECRET_KEY, secret);
  }

  async clear(): Promise<void> {
    this.persistence.removeItem(SECRET_KEY);
  }
}
