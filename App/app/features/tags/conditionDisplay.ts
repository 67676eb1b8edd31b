import {
  type Condition,
  describeMeasurement,
  describeThresholdRange,
  type Tag,
} from '@haulfinch/data';
import type { Advertisement } from '@haulfinch/tag-client';

import type { IconName } from '@app/components/Icon';
import type { Tone } from '@app/theme';
import { formatAge } from '@app/utils/timeText';

export interface StatusDisplay {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const CONDITION_DISPLAY: Record<Condition, StatusDisplay> = {
  violation: { label: 'Violation', icon: 'alert-octagon', tone: 'violation' },
  warning: { label: 'Warning', icon: 'alert', tone: 'warning' },
  ok: { label: 'OK', icon: 'check-circle', tone: 'ok' },
  unknown: { label: 'Unknown', icon: 'help-circle', tone: 'muted' },
};

/** A tag that advertises a violation has one, even if nobody has read it yet. */
export function getDisplayedCondition(
  tag: Tag,
  advertisement: Advertisement | undefined,
): Condition {
  return advertisement?.hasViolation ? 'violation' : tag.condition;
}

export function describeReadAge({ lastReadAt }: Tag, nowMs: number): string {
  return lastReadAt ? `read ${formatAge(lastReadAt, nowMs)}` : 'not read yet';
}

export function describeConditionReason(
  tag: Tag,
  displayedCondition: Condition,
): string {
  const { condition, conditionEvent: event } = tag;
  if (displayedCondition !== condition) {
    return 'The tag reports a violation. Read it out to see what happened.';
  }
  if (condition === 'unknown') return 'Read out the tag to see its condition.';
  if (condition === 'ok')
    return 'No violation found since the limits were set.';
  if (!event) return `The tag's battery is at ${tag.batteryPct} %.`;
  if (event.isViolation) return describeMeasurement(event);

  const { sensor, thresholdMin, thresholdMax } = event;
  const range = describeThresholdRange(sensor, thresholdMin, thresholdMax);
  return `${describeMeasurement(event)}, close to the limit (${range})`;
}
