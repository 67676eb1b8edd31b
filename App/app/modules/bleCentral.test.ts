import { BleManager } from 'react-native-ble-plx';

import { createBleCentral } from './bleCentral';

jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));

test('constructs a BleManager without background state restoration', () => {
  const central = createBleCentral();

  expect(BleManager).toHaveBeenCalledWith();
  expect(central).toBeInstanceOf(BleManager);
});
