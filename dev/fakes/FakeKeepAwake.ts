import type { KeepAwake } from '@app/services/types';

export class FakeKeepAwake implements KeepAwake {
  private readonly locks = new Set<symbol>();

  get isScreenKeptOn(): boolean {
    return this.locks.size > 0;
  }

  acquireLock(): () => void {
    const lock = Symbol();
    this.locks.add(lock);
    return () => this.locks.delete(lock);
  }
}
