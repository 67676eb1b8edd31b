import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keystore } from '@app/services/types';

const SERVICE = 'com.haulfinch.app.session';
const ACCOUNT = 'session';

export const keystore: Keystore = {
  async read() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async write(secret) {
    const result = await setGenericPassword(ACCOUNT, secret, {
      service: SERVICE,
      // Uploads and alerts need the session while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`Keystore write failed for ${SERVICE}`);
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
