/** "52.5200° N, 13.4050° E", or "position unknown". */
export function describePosition(position: {
  lat: number | null;
  lng: number | null;
}): string {
  const { lat, lng } = position;
  if (lat === null || lng === null) return 'position unknown';
  return `${formatDegrees(lat, 'N', 'S')}, ${formatDegrees(lng, 'E', 'W')}`;
}

function formatDegrees(degrees: number, positive: string, negative: string) {
  return `${Math.abs(degrees).toFixed(4)}° ${degrees < 0 ? negative : positive}`;
}
