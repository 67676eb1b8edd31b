import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keystore } from './keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const mockFilePaths = new Set();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async path => mockFilePaths.has(path),
  writeFile: async path => void mockFilePaths.add(path),
}));

const service = 'com.haulfinch.app.session';

beforeEach(() => {
  jest.clearAllMocks();
  mockFilePaths.clear();
});

async function storeSecret(password) {
  setGenericPassword.mockResolvedValue({ service });
  getGenericPassword.mockResolvedValue({ password });
  await keystore.write(password);
}

test('writes a secret that is readable after the first unlock', async () => {
  setGenericPassword.mockResolvedValue({ service });

  await keystore.write('token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the library reports a failed write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keystore.write('token')).rejects.toThrow('write failed');
});

test('reads the stored secret', async () => {
  await storeSecret('token');

  expect(await keystore.read()).toBe('token');
  expect(getGenericPassword).toHaveBeenCalledWith({ service });
});

test('reads null when the secret has been cleared', async () => {
  await storeSecret('token');
  getGenericPassword.mockResolvedValue(false);

  expect(await keystore.read()).toBeNull();
});

test('discards the secret of an earlier installation', async () => {
  await storeSecret('token');
  mockFilePaths.clear();

  expect(await keystore.read()).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});

test('clears the entry of its own service', async () => {
  await keystore.clear();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
