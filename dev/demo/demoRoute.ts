import type { Position } from '@haulfinch/data';

const ROUTE_DURATION_HOURS = 72;

/** Milan, where the preview's phones are. */
export const ROUTE_DESTINATION: Position = { lat: 45.4935, lng: 9.0995 };

const WAYPOINTS: Position[] = [
  { lat: 51.8761, lng: 4.4336 }, // Rotterdam
  { lat: 51.5489, lng: 4.7617 }, // Breda
  { lat: 51.4051, lng: 5.4783 }, // Eindhoven
  { lat: 51.3392, lng: 6.1651 }, // Venlo
  { lat: 50.9333, lng: 7.0472 }, // Cologne
  { lat: 50.3886, lng: 8.0803 }, // Limburg
  { lat: 50.0539, lng: 8.6028 }, // Frankfurt
  { lat: 49.4686, lng: 8.5447 }, // Mannheim
  { lat: 48.9775, lng: 8.4369 }, // Karlsruhe
  { lat: 48.0264, lng: 7.7875 }, // Freiburg
  { lat: 47.5611, lng: 7.6117 }, // Basel
  { lat: 47.0583, lng: 8.2917 }, // Lucerne
  { lat: 46.5286, lng: 8.6014 }, // Airolo
  { lat: 45.9881, lng: 8.9328 }, // Lugano
  ROUTE_DESTINATION,
];

/** Where the truck was `ageHours` before it reached the destination. */
export function getRoutePosition(ageHours: number): Position {
  const progress = Math.max(0, 1 - ageHours / ROUTE_DURATION_HOURS);
  const fractionalIndex = progress * (WAYPOINTS.length - 1);
  const index = Math.floor(fractionalIndex);
  const start = WAYPOINTS[index] ?? ROUTE_DESTINATION;
  const end = WAYPOINTS[index + 1] ?? ROUTE_DESTINATION;
  const ratio = fractionalIndex - index;
  return {
    lat: start.lat + (end.lat - start.lat) * ratio,
    lng: start.lng + (end.lng - start.lng) * ratio,
  };
}
