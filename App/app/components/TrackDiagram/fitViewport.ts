import type { Position } from '@haulfinch/data';

import type { TrackMapProps } from '@app/services/types';

/** Clears the legend and a pin's head above, and the scale bar or logo below. */
const PADDING = { top: 64, bottom: 40, horizontal: 28 };
/** Sets the zoom for one position, and keeps GPS noise from filling the view. */
const MIN_METERS_PER_DP = 2;
const EQUATOR_METERS_PER_DEGREE = 111_320;
const MAX_MERCATOR_LATITUDE = 85;
/** The bounds of a 360° region coincide, which Google Maps reads as 0°. */
const MAX_LONGITUDE_DELTA = 359;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Fits `track` into `width` × `height` dp with the Web Mercator projection. */
export function fitViewport({ track, width, height }: TrackMapProps) {
  const positions = [...track.path, ...track.violations];
  const { centerLng, lngSpan } = getLongitudeRange(positions);
  const north = toMercatorY(Math.max(...positions.map(({ lat }) => lat)));
  const south = toMercatorY(Math.min(...positions.map(({ lat }) => lat)));
  const centerY = (north + south) / 2;
  const metersPerDegree =
    EQUATOR_METERS_PER_DEGREE *
    Math.cos(toLatitude(centerY) * RADIANS_PER_DEGREE);

  const innerWidth = Math.max(1, width - 2 * PADDING.horizontal);
  const innerHeight = Math.max(1, height - PADDING.top - PADDING.bottom);
  const degreesPerDp = Math.max(
    lngSpan / innerWidth,
    (north - south) / innerHeight,
    MIN_METERS_PER_DP / metersPerDegree,
  );
  const topY = centerY + (PADDING.top + innerHeight / 2) * degreesPerDp;
  const topLat = toLatitude(topY);
  const bottomLat = toLatitude(topY - height * degreesPerDp);

  return {
    /** At the track's central latitude. */
    metersPerDp: degreesPerDp * metersPerDegree,
    region: {
      latitude: (topLat + bottomLat) / 2,
      longitude: centerLng,
      latitudeDelta: topLat - bottomLat,
      longitudeDelta: Math.min(width * degreesPerDp, MAX_LONGITUDE_DELTA),
    },
    projectPosition: ({ lat, lng }: Position) => ({
      x: width / 2 + normalizeLongitude(lng - centerLng) / degreesPerDp,
      y: (topY - toMercatorY(lat)) / degreesPerDp,
    }),
  };
}

/** Takes the shorter arc of each step, so the range may cross the antimeridian. */
function getLongitudeRange(positions: Position[]) {
  const unwrappedLngs: number[] = [];
  for (const { lng } of positions) {
    const previousLng = unwrappedLngs.at(-1) ?? lng;
    unwrappedLngs.push(previousLng + normalizeLongitude(lng - previousLng));
  }
  const west = Math.min(...unwrappedLngs);
  const east = Math.max(...unwrappedLngs);
  return {
    centerLng: normalizeLongitude((west + east) / 2),
    lngSpan: Math.min(east - west, 360),
  };
}

/** Returns the equivalent of `lng` in [-180, 180). */
function normalizeLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** The result has the scale of a degree of longitude. */
function toMercatorY(lat: number): number {
  const clampedLat =
    Math.sign(lat) * Math.min(Math.abs(lat), MAX_MERCATOR_LATITUDE);
  return (
    Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  );
}

function toLatitude(mercatorY: number): number {
  return (
    Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  );
}
