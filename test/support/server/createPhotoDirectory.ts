import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function createPhotoDirectory() {
  const path = await mkdtemp(join(tmpdir(), 'haulfinch-photos-'));
  return { path, remove: () => rm(path, { recursive: true, force: true }) };
}
