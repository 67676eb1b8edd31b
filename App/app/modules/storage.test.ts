import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('opens the haulfinch database', () => {
  const database = {};
  createAsyncStorage.mockReturnValue(database);

  expect(createStorage()).toBe(database);
  expect(createAsyncStorage).toHaveBeenCalledWith('haulfinch');
});
