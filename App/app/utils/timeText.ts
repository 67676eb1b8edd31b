import dayjs from 'dayjs';

import {
  DAY_MS,
  HOUR_MS,
  type Measurement,
  MINUTE_MS,
  type Timestamp,
} from '@haulfinch/data';

// Every time is shown in the phone's time zone.

export function formatTime(timestamp: Timestamp): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "Thu 7 Jan", with the year unless it is the current one. */
export function formatDate(timestamp: Timestamp): string {
  const date = dayjs(timestamp);
  const isCurrentYear = date.isSame(dayjs(), 'year');
  return date.format(isCurrentYear ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "just now", "5 min ago", "2 h ago", "3 d ago" */
export function formatAge(timestamp: Timestamp, nowMs: number): string {
  const ageMs = nowMs - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} d ago`;
}

export function describeEventTime(event: Measurement): string {
  const time = formatDateTime(event.occurredAt);
  return event.hasInvalidClock ? `${time} (tag clock wrong)` : time;
}
