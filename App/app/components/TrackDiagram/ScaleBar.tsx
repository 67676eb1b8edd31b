import { G, Path, Text } from 'react-native-svg';

import { FONTS, useAppTheme } from '@app/theme';

const MAX_BAR_LENGTH = 90;
const METERS_PER_KILOMETER = 1000;

interface Props {
  x: number;
  y: number;
  metersPerDp: number;
}

export function ScaleBar({ x, y, metersPerDp }: Props) {
  const { color } = useAppTheme().tones.muted;
  const distanceM = roundDistanceDown(MAX_BAR_LENGTH * metersPerDp);
  const barLength = distanceM / metersPerDp;

  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d={`M0-5V0H${barLength}V-5`}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Text
        {...FONTS.medium}
        x={barLength + 7}
        y={1}
        fontSize={12}
        fill={color}
      >
        {formatDistance(distanceM)}
      </Text>
    </G>
  );
}

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDistanceDown(distanceM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(distanceM));
  const factor = [5, 2].find(value => value * magnitude <= distanceM) ?? 1;
  return factor * magnitude;
}

function formatDistance(distanceM: number): string {
  return distanceM < METERS_PER_KILOMETER
    ? `${distanceM} m`
    : `${distanceM / METERS_PER_KILOMETER} km`;
}
