import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@app/theme';

export type MarkerKind = 'start' | 'end' | 'violation';

const PIN_OUTLINE = 'M0 0C-3-5-9-10-9-17a9 9 0 0 1 18 0C9-10 3-5 0 0Z';
const EXCLAMATION_MARK = 'M0-21v4.5m0 3.5v0.1';
const VIEW_BOXES: Record<MarkerKind, string> = {
  start: '-14 -14 28 28',
  end: '-14 -14 28 28',
  violation: '-15 -28 30 30',
};

/** SVG content that marks the origin of its coordinate system. */
export function MarkerSymbol({ kind }: { kind: MarkerKind }) {
  const { primary, surface, error } = useAppTheme().colors;
  switch (kind) {
    case 'start':
      return <Circle r={6} fill={surface} stroke={primary} strokeWidth={3} />;
    case 'end':
      return (
        <G fill={primary}>
          <Circle r={14} opacity={0.2} />
          <Circle r={8} stroke={surface} strokeWidth={2.5} />
        </G>
      );
    case 'violation':
      return (
        <G stroke={surface} strokeLinecap="round" strokeLinejoin="round">
          <Path d={PIN_OUTLINE} fill={error} strokeWidth={1.5} />
          <Path d={EXCLAMATION_MARK} strokeWidth={2.2} />
        </G>
      );
  }
}

export function MarkerIcon({ kind, size }: { kind: MarkerKind; size: number }) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOXES[kind]}>
      <MarkerSymbol kind={kind} />
    </Svg>
  );
}
