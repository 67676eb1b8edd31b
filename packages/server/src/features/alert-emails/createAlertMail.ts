import {
  describeMeasurement,
  describePosition,
  type Timestamp,
  type User,
} from '@haulfinch/data';

import type { Mail } from '../../mail/Mailer';
import type { Digest, DigestEntry } from './digest';

/** The e-mail has no HTML part, so a tag's name cannot become markup. */
export function createAlertMail(
  { email, timeZone }: User,
  { entries, totalCount }: Digest,
): Mail {
  const headline = formatHeadline(entries[0]);
  const paragraphs = entries.map(entry => describeEntry(entry, timeZone));
  const omittedCount = totalCount - entries.length;
  if (omittedCount > 0) paragraphs.push(`And ${omittedCount} more in the app.`);
  paragraphs.push(
    'Open Alerts in Haulfinch to see the readings and acknowledge.\nTo stop these e-mails, turn notifications off in Settings.',
  );
  return {
    to: email,
    subject:
      totalCount > 1 ? `${headline} (and ${totalCount - 1} more)` : headline,
    text: paragraphs.join('\n\n'),
  };
}

function formatHeadline({ tagName, event }: DigestEntry): string {
  return `${tagName} — ${describeMeasurement(event)}`;
}

function describeEntry(entry: DigestEntry, timeZone: string): string {
  const { event, startedAt, isOpen, acknowledgement } = entry;
  const lines = [formatHeadline(entry)];
  if (event.hasInvalidClock) {
    lines.push('When: unknown (tag clock wrong)');
  } else {
    lines.push(`When: ${formatTime(event.occurredAt, timeZone)}`);
    if (startedAt < event.occurredAt) {
      lines.push(`Began: ${formatTime(startedAt, timeZone)}`);
    }
  }
  lines.push(`Where: ${describePosition(event)}`);
  if (acknowledgement) {
    const { acknowledgedByEmail } = acknowledgement;
    lines.push(
      isOpen
        ? `Worse than when ${acknowledgedByEmail} acknowledged it.`
        : `Already acknowledged by ${acknowledgedByEmail}.`,
    );
  }
  return lines.join('\n');
}

function formatTime(timestamp: Timestamp, timeZone: string): string {
  const localTime = new Date(timestamp).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return `${localTime} (${timeZone})`;
}
