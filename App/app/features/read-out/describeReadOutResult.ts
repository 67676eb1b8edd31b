import { toTimestamp } from '@haulfinch/data';

import type { IconName } from '@app/components/Icon';
import { TONE_ICONS } from '@app/components/Notice';
import { FAILURE_MESSAGES } from '@app/features/tag-operations/operationText';
import type { Tone } from '@app/theme';
import { formatCount } from '@app/utils/formatCount';
import { formatTime } from '@app/utils/timeText';

import type { ReadOutResult, ReadOutTotals } from './slice';

interface ResultDescription {
  tone: Tone;
  icon: IconName;
  message: string;
  detail: string;
}

export function describeReadOutResult(
  result: ReadOutResult,
): ResultDescription {
  const { failure, newEventCount, violationCount } = result;
  const detailLines = [
    failure && FAILURE_MESSAGES[failure],
    failure &&
      newEventCount > 0 &&
      `Saved so far: ${describeNewEvents(result)}`,
    !failure &&
      result.wasUnconfigured &&
      'The tag had lost its settings. They were written again.',
    result.hasConfigurationChanged &&
      'The tag holds other settings than the app showed. It now shows them.',
    result.hasCounterReset &&
      'The tag was reset. Its earlier readings are kept.',
    result.hasInvalidClock &&
      "The tag's clock is wrong, so some times are too.",
    result.isAutomatic &&
      `Read automatically at ${formatTime(toTimestamp(result.endedAtMs))}`,
  ];
  // Green would claim that the load is fine, which one read-out does not show.
  const toneWithoutViolation = failure ? 'warning' : 'primary';
  const tone = violationCount > 0 ? 'violation' : toneWithoutViolation;
  return {
    tone,
    icon: tone === 'primary' ? 'check-bold' : TONE_ICONS[tone],
    message: failure ? 'Incomplete' : describeNewEvents(result),
    detail: detailLines.filter(Boolean).join('\n'),
  };
}

export function describeNewEvents({
  newEventCount,
  violationCount,
}: ReadOutTotals): string {
  if (newEventCount === 0) return 'No new readings';
  const newEvents = formatCount(newEventCount, 'new reading');
  if (violationCount === 0) return newEvents;
  return `${newEvents}, ${violationCount.toLocaleString('en')} outside the limits`;
}
