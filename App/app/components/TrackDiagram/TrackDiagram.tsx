import Svg, { G, Path, Polyline } from 'react-native-svg';

import type { Position } from '@haulfinch/data';

import type { TrackMapProps } from '@app/services/types';
import { useAppTheme } from '@app/theme';

import { fitViewport } from './fitViewport';
import { getEndpoints } from './getEndpoints';
import { type MarkerKind, MarkerSymbol } from './MarkerSymbol';
import { ScaleBar } from './ScaleBar';
import { TrackFrame } from './TrackFrame';

export const PATH_WIDTH = 3.5;
const GRID_SPACING = 32;
const SCALE_BAR_MARGIN = 13;

/** Draws a track without map tiles, north up. */
export function TrackDiagram(props: TrackMapProps) {
  const { track, width, height } = props;
  const { colors } = useAppTheme();
  const { projectPosition, metersPerDp } = fitViewport(props);
  const points = track.path.map(projectPosition);

  function renderMarker(key: string, kind: MarkerKind, position: Position) {
    const { x, y } = projectPosition(position);
    return (
      <G key={key} testID={`${kind}-marker`} transform={`translate(${x} ${y})`}>
        <MarkerSymbol kind={kind} />
      </G>
    );
  }

  return (
    <TrackFrame {...props}>
      <Svg width={width} height={height}>
        <Path
          d={buildGridPath(width, height)}
          stroke={colors.outlineVariant}
          strokeOpacity={0.55}
        />
        {points.length > 1 && (
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={PATH_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {getEndpoints(track.path).map(({ kind, position }) =>
          renderMarker(kind, kind, position),
        )}
        {track.violations.map(violation =>
          renderMarker(violation.id, 'violation', violation),
        )}
        <ScaleBar
          x={SCALE_BAR_MARGIN}
          y={height - SCALE_BAR_MARGIN}
          metersPerDp={metersPerDp}
        />
      </Svg>
    </TrackFrame>
  );
}

/** The lines pass through the centre, so that opposite margins are equal. */
function buildGridPath(width: number, height: number): string {
  const commands = [];
  for (let x = (width / 2) % GRID_SPACING; x < width; x += GRID_SPACING) {
    commands.push(`M${x} 0V${height}`);
  }
  for (let y = (height / 2) % GRID_SPACING; y < height; y += GRID_SPACING) {
    commands.push(`M0 ${y}H${width}`);
  }
  return commands.join('');
}
