import type {
  FileDirectory,
  FileEntry,
  FileLocation,
  Files,
} from '@app/services/photoServices';

import { MemoryPersistence, type Persistence } from '../MemoryPersistence';
import { decodeDataUri, encodeDataUri } from './dataUri';

const KEY_PREFIX = 'file:';

interface StoredFile {
  uri: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** In memory, because downloads would exceed the quota of `sessionStorage`. */
const cachesByPersistence = new WeakMap<Persistence, Persistence>();

/** Holds each file as a data URI, which an `Image` can display. */
export class FakeFiles implements Files {
  private readonly directories: Record<FileDirectory, Persistence>;

  constructor(persistence: Persistence) {
    const cache =
      cachesByPersistence.get(persistence) ?? new MemoryPersistence();
    cachesByPersistence.set(persistence, cache);
    this.directories = { uploads: persistence, cache };
  }

  getUri(file: FileLocation): string {
    return this.readFile(file)?.uri ?? '';
  }

  async hasFile(file: FileLocation): Promise<boolean> {
    return this.readFile(file) !== null;
  }

  async listFiles(directory: FileDirectory): Promise<FileEntry[]> {
    const persistence = this.directories[directory];
    const entries: FileEntry[] = [];
    for (let index = 0; index < persistence.length; index++) {
      const key = persistence.key(index);
      if (!key?.startsWith(KEY_PREFIX)) continue;
      const file = { directory, name: key.slice(KEY_PREFIX.length) };
      const storedFile = this.readFile(file);
      if (storedFile) entries.push({ ...file, ...storedFile });
    }
    return entries;
  }

  copyFile(sourceUri: string, destination: FileLocation): Promise<void> {
    return this.writeFile(destination, decodeDataUri(sourceUri));
  }

  async writeFile(
    { directory, name }: FileLocation,
    bytes: Uint8Array,
  ): Promise<void> {
    const storedFile: StoredFile = {
      uri: encodeDataUri(bytes),
      sizeBytes: bytes.length,
      modifiedAtMs: Date.now(),
    };
    this.directories[directory].setItem(
      KEY_PREFIX + name,
      JSON.stringify(storedFile),
    );
  }

  async deleteFile({ directory, name }: FileLocation): Promise<void> {
    this.directories[directory].removeItem(KEY_PREFIX + name);
  }

  appendToForm(form: FormData, fieldName: string, file: FileLocation): void {
    const blob = new Blob([decodeDataUri(this.getUri(file))], {
      type: 'image/jpeg',
    });
    form.append(fieldName, blob, file.name);
  }

  private readFile({ directory, name }: FileLocation): StoredFile | null {
    const json = this.directories[directory].getItem(KEY_PREFIX + name);
    return json === null ? null : (JSON.parse(json) as StoredFile);
  }
}
