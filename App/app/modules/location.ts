import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { isLocationEnabled } from 'react-native-device-info';

import type { PhonePosition } from '@haulfinch/data';

import type { Location, PositionRequest } from '@app/services/types';

export function createLocation(): Location {
  Geolocation.setRNConfiguration({
    // By default every position request prompts for a missing permission.
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return { isEnabled: isLocationEnabled, getCurrentPosition };
}

async function getCurrentPosition(
  request: PositionRequest,
): Promise<PhonePosition> {
  const oldestTimeMs = Date.now() - request.maxAgeMs;
  const response = await requestPosition(request);
  // iOS can answer with Core Location's cached position, whatever its age.
  const { coords, timestamp } =
    response.timestamp >= oldestTimeMs
      ? response
      : await waitForNewerPosition(request, oldestTimeMs);
  // iOS marks invalid coordinates with a negative accuracy.
  if (coords.accuracy < 0) {
    throw new Error(`accuracy must be at least 0, received ${coords.accuracy}`);
  }
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    recordedAt: new Date(timestamp).toISOString(),
  };
}

function requestPosition({
  enableHighAccuracy,
  timeoutMs,
  maxAgeMs,
}: PositionRequest): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      resolve,
      ({ code, message }) =>
        reject(new Error(`Geolocation error ${code}: ${message}`)),
      { enableHighAccuracy, timeout: timeoutMs, maximumAge: maxAgeMs },
    );
  });
}

function waitForNewerPosition(
  { enableHighAccuracy, timeoutMs }: PositionRequest,
  oldestTimeMs: number,
): Promise<GeolocationResponse> {
  let watchId: number;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<GeolocationResponse>((resolve, reject) => {
    watchId = Geolocation.watchPosition(
      response => {
        if (response.timestamp >= oldestTimeMs) resolve(response);
      },
      undefined,
      { enableHighAccuracy, distanceFilter: 0 },
    );
    timer = setTimeout(
      () => reject(new Error(`No current position within ${timeoutMs} ms`)),
      timeoutMs,
    );
  }).finally(() => {
    Geolocation.clearWatch(watchId);
    clearTimeout(timer);
  });
}
