import dayjs from 'dayjs';
import {
  VictoryArea,
  VictoryAxis,
  VictoryBar,
  VictoryChart,
  VictoryLine,
  VictoryScatter,
} from 'victory-native';

import {
  type ChartPoint,
  DAY_MS,
  formatNumber,
  type Measurement,
} from '@haulfinch/data';

import { FONTS, useAppTheme } from '@app/theme';

import { getChartDomain } from '../chartDomain';

export const CHART_HEIGHT = 220;
const CHART_PADDING = { top: 16, right: 20, bottom: 36, left: 52 };

interface Props {
  /** Oldest first, with `event` among them. */
  points: readonly ChartPoint[];
  event: Measurement;
  width: number;
}

/** The readings, over the band between the thresholds. */
export function EventChart({ points, event, width }: Props) {
  const { colors, tones } = useAppTheme();
  const { thresholdMin, thresholdMax } = event;
  const domain = getChartDomain(points, event);
  const thresholds = [thresholdMin, thresholdMax].filter(
    value => value !== null,
  );
  const band = {
    y0: thresholdMin ?? domain.y[0],
    y: thresholdMax ?? domain.y[1],
  };
  const timeFormat = getTimeFormat(domain.x[1] - domain.x[0]);
  const tickLabels = {
    fontFamily: FONTS.regular.fontFamily,
    fontSize: 12,
    fill: tones.muted.color,
    padding: 6,
  };
  const eventColor = event.isViolation ? colors.error : colors.primary;

  return (
    <VictoryChart
      width={width}
      height={CHART_HEIGHT}
      padding={CHART_PADDING}
      domain={domain}
      scale={{ x: 'time' }}
    >
      {thresholds.length > 0 && (
        <VictoryArea
          data={domain.x.map(x => ({ x, ...band }))}
          style={{ data: { fill: tones.ok.container } }}
        />
      )}
      <VictoryAxis
        orientation="bottom"
        offsetY={CHART_PADDING.bottom}
        tickCount={4}
        fixLabelOverlap
        tickFormat={(time: Date) => dayjs(time).format(timeFormat)}
        style={{ axis: { stroke: colors.outlineVariant }, tickLabels }}
      />
      <VictoryAxis
        dependentAxis
        crossAxis={false}
        tickFormat={formatNumber}
        style={{ axis: { stroke: 'none' }, tickLabels }}
      />
      {thresholds.map(y => (
        <VictoryLine
          key={y}
          data={domain.x.map(x => ({ x, y }))}
          style={{
            data: {
              stroke: colors.error,
              strokeWidth: 1,
              strokeDasharray: '5,4',
            },
          }}
        />
      ))}
      {/* Shocks are separate impacts: a line would suggest values between them. */}
      {event.sensor === 'shockG' ? (
        <VictoryBar
          data={points.map(point => ({
            ...toCoordinates(point),
            y0: domain.y[0],
          }))}
          barWidth={3}
          style={{ data: { fill: colors.primary } }}
        />
      ) : (
        <VictoryLine
          data={points.map(toCoordinates)}
          style={{ data: { stroke: colors.primary, strokeWidth: 2 } }}
        />
      )}
      <VictoryScatter
        data={[toCoordinates(event)]}
        size={6}
        style={{
          data: { fill: eventColor, stroke: colors.surface, strokeWidth: 2 },
        }}
      />
    </VictoryChart>
  );
}

function toCoordinates({ occurredAt, value }: ChartPoint) {
  return { x: Date.parse(occurredAt), y: value };
}

function getTimeFormat(spanMs: number): string {
  if (spanMs > 3 * DAY_MS) return 'D MMM';
  return spanMs > DAY_MS ? 'ddd HH:mm' : 'HH:mm';
}
