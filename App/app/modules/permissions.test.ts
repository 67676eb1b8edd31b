import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => ({
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

test.each([
  ['check', checkMultiple],
  ['request', requestMultiple],
])(
  '%s returns statuses in the order of its input',
  async (method, libraryFunction) => {
    libraryFunction.mockResolvedValue({
      [LOCATION]: 'denied',
      [SCAN]: 'granted',
    });

    const statuses = await permissions[method]([SCAN, LOCATION]);

    expect(libraryFunction).toHaveBeenCalledWith([SCAN, LOCATION]);
    expect(statuses).toEqual(['granted', 'denied']);
  },
);
