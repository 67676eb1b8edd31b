/** The subset of Web Storage in which fakes keep what survives an app restart. */
export interface Persistence {
  readonly length: number;
  key(index: number): string | null;
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export class MemoryPersistence implements Persistence {
  private readonly items = new Map<string, string>();
  /** Keeps enumeration through `key(index)` linear. */
  private cachedKeys: string[] | null = null;

  get length(): number {
    return this.items.size;
  }

  key(index: number): string | null {
    this.cachedKeys ??= [...this.items.keys()];
    return this.cachedKeys[index] ?? null;
  }

  getItem(key: string): string | null {
    return this.items.get(key) ?? null;
  }

  setItem(key: string, value: string): void {
    this.items.set(key, value);
    this.cachedKeys = null;
  }

  removeItem(key: string): void {
    this.items.delete(key);
    this.cachedKeys = null;
  }
}
