import dayjs from 'dayjs';

import type { TimeRange } from '@haulfinch/data';

/** Sets one end to a day in the phone's time zone, moving the other if they cross. */
export function setRangeEnd(
  range: TimeRange,
  end: 'from' | 'to',
  day: Date,
): TimeRange {
  const dayStart = dayjs(day).startOf('day').toISOString();
  const dayEnd = dayjs(day).endOf('day').toISOString();
  if (end === 'from') {
    return {
      from: dayStart,
      to: range.to && range.to < dayStart ? dayEnd : range.to,
    };
  }
  return {
    from: range.from && range.from > dayEnd ? dayStart : range.from,
    to: dayEnd,
  };
}
