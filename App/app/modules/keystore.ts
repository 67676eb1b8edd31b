import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {
  DocumentDirectoryPath,
  exists,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { Keystore } from '@app/services/types';

const SERVICE = 'com.haulfinch.app.session';
const ACCOUNT = 'session';

// On iOS a keychain entry outlives an uninstall, and this file does not. An
// entry without the file belongs to an earlier installation.
const INSTALLATION_MARKER_PATH = `${DocumentDirectoryPath}/installation-marker`;

export const keystore: Keystore = {
  async read() {
    if (!(await exists(INSTALLATION_MARKER_PATH))) {
      await keystore.clear();
      return null;
    }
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
    await writeFile(INSTALLATION_MARKER_PATH, '');
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
