import { FAILURE_MESSAGES } from '@app/features/tag-operations/operationText';
import type { Tone } from '@app/theme';
import { formatCount } from '@app/utils/formatCount';

import type { ReadOutResult } from './slice';

interface ResultDescription {
  tone: Tone;
  message: string;
  detail?: string;
}

export function describeReadOutResult(
  result: ReadOutResult,
): ResultDescription {
  const { failure, newEventCount, violationCount } = result;
  if (failure) {
    const savedText =
      newEventCount > 0 ? `\nSaved so far: ${describeNewEvents(result)}` : '';
    return {
      tone: violationCount > 0 ? 'violation' : 'warning',
      message: 'Incomplete',
      detail: FAILURE_MESSAGES[failure] + savedText,
    };
  }
  return {
    tone: violationCount > 0 ? 'violation' : 'ok',
    message: describeNewEvents(result),
    detail: result.hasConfigurationChanged
      ? "The tag's limits were changed on another phone. The app now shows them."
      : undefined,
  };
}

function describeNewEvents({ newEventCount, violationCount }: ReadOutResult) {
  if (newEventCount === 0) return 'No new readings';
  const newEvents = formatCount(newEventCount, 'new reading');
  if (violationCount === 0) return newEvents;
  return `${newEvents}, ${violationCount.toLocaleString('en')} outside the limits`;
}
