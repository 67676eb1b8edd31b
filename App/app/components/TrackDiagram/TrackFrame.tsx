import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import type { TrackMapProps } from '@app/services/types';
import { useAppTheme } from '@app/theme';
import { formatCount } from '@app/utils/formatCount';

import { getEndpoints } from './getEndpoints';
import { MarkerIcon, type MarkerKind } from './MarkerSymbol';

const LEGEND_LABELS: Record<MarkerKind, string> = {
  start: 'Start',
  end: 'Last position',
  violation: 'Violation',
};
/** A larger legend would cover the track. */
const MAX_LEGEND_FONT_SCALE = 1.2;

/** Adds the legend to a map, and passes every touch to the list behind it. */
export function TrackFrame({
  track: { path, violations },
  width,
  height,
  children,
}: PropsWithChildren<TrackMapProps>) {
  const { surface, outlineVariant } = useAppTheme().colors;
  const colorStyle = { backgroundColor: surface, borderColor: outlineVariant };
  const kinds: MarkerKind[] = getEndpoints(path).map(({ kind }) => kind);
  if (violations.length > 0) kinds.push('violation');

  return (
    <View
      accessible
      role="img"
      aria-label={`Map with ${formatCount(path.length, 'position')} and ${formatCount(violations.length, 'violation')}`}
      style={[styles.frame, colorStyle, { width, height }]}
    >
      {children}
      <View aria-hidden style={[styles.legend, colorStyle]}>
        {kinds.map(kind => (
          <View key={kind} style={styles.legendItem}>
            <MarkerIcon kind={kind} size={17} />
            <AppText
              variant="labelSmall"
              maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}
            >
              {LEGEND_LABELS[kind]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-only' },
  legend: {
    position: 'absolute',
    top: 8,
    left: 8,
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 3,
    paddingLeft: 5,
    paddingRight: 9,
    borderWidth: 1,
    borderRadius: 8,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
