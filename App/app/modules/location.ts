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
  const { coords, timestamp } = await requestPosition(request);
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
