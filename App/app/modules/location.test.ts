import Geolocation from '@react-native-community/geolocation';

import { createLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  isLocationEnabled: async () => false,
}));

const request = { enableHighAccuracy: true, timeoutMs: 5000, maxAgeMs: 60_000 };

beforeEach(() => jest.useFakeTimers({ now: 1_718_000_000_000 }));

function stubCoordinates(coords, timestamp = 1_718_000_000_000.4) {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords, timestamp }),
  );
}

test("reports the phone's location switch", async () => {
  expect(await createLocation().isEnabled()).toBe(false);
});

test('disables permission prompts and background updates', () => {
  createLocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

test('passes the accuracy, timeout and maximum age', async () => {
  stubCoordinates({ latitude: 51.5, longitude: 0, accuracy: 8 });

  await createLocation().getCurrentPosition(request);

  expect(Geolocation.getCurrentPosition).toHaveBeenLastCalledWith(
    expect.any(Function),
    expect.any(Function),
    { enableHighAccuracy: true, timeout: 5000, maximumAge: 60_000 },
  );
});

test('maps the response to a PhonePosition', async () => {
  stubCoordinates({ latitude: 51.5, longitude: 0, accuracy: 8 });

  expect(await createLocation().getCurrentPosition(request)).toEqual({
    lat: 51.5,
    lng: 0,
    accuracyM: 8,
    recordedAt: '2024-06-10T06:13:20.000Z',
  });
});

test('rejects coordinates with a negative accuracy', async () => {
  stubCoordinates({ latitude: 0, longitude: 0, accuracy: -1 });

  await expect(createLocation().getCurrentPosition(request)).rejects.toThrow(
    'accuracy must be at least 0, received -1',
  );
});

test("rejects with the library's error code and message", async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(createLocation().getCurrentPosition(request)).rejects.toThrow(
    'Geolocation error 3: Location request timed out',
  );
});

test('waits for a current position when the system answers with an old one', async () => {
  stubCoordinates(
    { latitude: 1, longitude: 1, accuracy: 5 },
    Date.now() - 60_001,
  );
  const position = createLocation().getCurrentPosition(request);
  await jest.advanceTimersByTimeAsync(1000);

  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;
  emitPosition({
    coords: { latitude: 2, longitude: 2, accuracy: 5 },
    timestamp: Date.now(),
  });

  expect(await position).toMatchObject({ lat: 2, lng: 2 });
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});
