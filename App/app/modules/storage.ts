import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@app/services/types';

const DATABASE_NAME = 'haulfinch';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
