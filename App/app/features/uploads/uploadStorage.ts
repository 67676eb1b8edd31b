import type { KeyValueStorage } from '@app/services/types';

import type { TagAliases, UploadRow } from './types';

// redux-persist reports no failed write and overwrites its row after a failed
// read. These rows are therefore the source of truth; the index is derived.
const ROW_KEY_PREFIX = 'upload:';
const ALIAS_KEY_PREFIX = 'tagAlias:';

/** The row was read but is not a valid `UploadRow`, so a retry cannot succeed. */
export class CorruptRowError extends Error {}

export function writeUploadRow(storage: KeyValueStorage, row: UploadRow) {
  return storage.setItem(ROW_KEY_PREFIX + row.upload.id, JSON.stringify(row));
}

export async function readUploadRow(storage: KeyValueStorage, id: string) {
  const json = await storage.getItem(ROW_KEY_PREFIX + id);
  return json === null ? null : parseUploadRow(json, id);
}

function parseUploadRow(json: string, id: string): UploadRow {
  try {
    const { upload, payload, rejectionReason } = JSON.parse(
      json,
    ) as Partial<UploadRow>;
    if (upload?.id === id && payload)
      return { upload, payload, rejectionReason };
  } catch {
    // The parser's error is dropped: it can quote a position from the row.
  }
  throw new CorruptRowError(`The row of upload ${id} is corrupt`);
}

export function deleteUploadRow(storage: KeyValueStorage, id: string) {
  return storage.removeItem(ROW_KEY_PREFIX + id);
}

export function listUploadIds(storage: KeyValueStorage) {
  return listKeySuffixes(storage, ROW_KEY_PREFIX);
}

export function writeTagAlias(
  storage: KeyValueStorage,
  localId: string,
  serverId: string,
) {
  return storage.setItem(ALIAS_KEY_PREFIX + localId, serverId);
}

export async function readTagAliases(storage: KeyValueStorage) {
  const aliases: TagAliases = {};
  for (const localId of await listKeySuffixes(storage, ALIAS_KEY_PREFIX)) {
    const serverId = await storage.getItem(ALIAS_KEY_PREFIX + localId);
    if (serverId) aliases[localId] = serverId;
  }
  return aliases;
}

async function listKeySuffixes(storage: KeyValueStorage, prefix: string) {
  const keys = await storage.getAllKeys();
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
