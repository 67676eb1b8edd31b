import { BleManager } from 'react-native-ble-plx';

import { createNativeServices } from './createNativeServices';

jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('./about', () => ({ getAboutDetails: jest.fn() }));
jest.mock('./backgroundTasks', () => ({ createBackgroundTasks: jest.fn() }));
jest.mock('./base64', () => ({}));
jest.mock('./buildSettings', () => ({ getBuildSettings: jest.fn() }));
jest.mock('./crashReports', () => ({}));
jest.mock('./device', () => ({ getDeviceDetails: jest.fn() }));
jest.mock('./files', () => ({}));
jest.mock('./haptics', () => ({}));
jest.mock('./imagePicker', () => ({}));
jest.mock('./keepAwake', () => ({ createKeepAwake: jest.fn() }));
jest.mock('./keystore', () => ({}));
jest.mock('./location', () => ({ createLocation: jest.fn() }));
jest.mock('./network', () => ({ createNetwork: jest.fn() }));
jest.mock('./notifications', () => ({ createNotifications: jest.fn() }));
jest.mock('./permissions', () => ({}));
jest.mock('./storage', () => ({ createStorage: jest.fn() }));
jest.mock('./views', () => ({ getNativeViews: jest.fn() }));

test('defers the BleManager, whose constructor raises the iOS prompt', () => {
  const services = createNativeServices();

  expect(BleManager).not.toHaveBeenCalled();
  expect(services.createBleCentral()).toBeInstanceOf(BleManager);
});
