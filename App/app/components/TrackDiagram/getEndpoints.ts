import type { Position } from '@haulfinch/data';

interface Endpoint {
  kind: 'start' | 'end';
  position: Position;
}

/** A path that never leaves one position has only an end. */
export function getEndpoints(path: Position[]): Endpoint[] {
  const first = path.at(0);
  const last = path.at(-1);
  if (!first || !last) return [];

  const end: Endpoint = { kind: 'end', position: last };
  const isStationary = path.every(
    ({ lat, lng }) => lat === last.lat && lng === last.lng,
  );
  return isStationary ? [end] : [{ kind: 'start', position: first }, end];
}
