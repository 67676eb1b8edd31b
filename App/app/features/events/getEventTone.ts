import { isWithinWarningMargin, type Measurement } from '@haulfinch/data';

import type { Tone } from '@app/theme';

export function getEventTone(event: Measurement): Tone {
  if (event.isViolation) return 'violation';
  return isWithinWarningMargin(event) ? 'warning' : 'muted';
}
