import type { EvaluatedEvent, Sensor, Timestamp } from '@haulfinch/data';

import {
  selectServerTagId,
  selectUnsentUploads,
} from '@app/features/uploads/selectors';
import { readUploadRow } from '@app/features/uploads/uploadStorage';
import type { AppThunk } from '@app/redux/types';

/** An event that this phone has read, from its upload's storage row. */
export interface QueuedEvent extends EvaluatedEvent {
  uploadId: string;
}

export interface QueuedEventQuery {
  tagId: string;
  sensor?: Sensor;
  from?: Timestamp;
  to?: Timestamp;
  excludesOrdinaryEvents?: boolean;
  /** A page ends with the first upload that reaches this many events. */
  minPageSize: number;
}

export interface QueuedEventPage {
  items: QueuedEvent[];
  /** The `queuedAtMs` at which the next page starts. */
  nextCursor: number | null;
}

/** Reads a tag's queued events, newest first, a few storage rows at a time. */
export function readQueuedEvents(
  query: QueuedEventQuery,
  cursor: number | null,
): AppThunk<Promise<QueuedEventPage>> {
  return async (_dispatch, getState, { services }) => {
    const uploads = selectUnsentUploads(getState()).filter(
      upload =>
        upload.kind === 'events' &&
        selectServerTagId(getState(), upload.tag.id) === query.tagId &&
        upload.queuedAtMs <= (cursor ?? Infinity) &&
        upload.summary.highestSeqOccurredAt >= (query.from ?? '') &&
        (!query.excludesOrdinaryEvents ||
          upload.summary.conditionEvent?.isViolation),
    );

    const items: QueuedEvent[] = [];
    for (const { id: uploadId, queuedAtMs } of uploads.reverse()) {
      if (items.length >= query.minPageSize)
        return { items, nextCursor: queuedAtMs };
      // The queue reports an unreadable row as "Not sent"; the others stay listed.
      const row = await readUploadRow(services.storage, uploadId).catch(
        () => null,
      );
      const events = (row?.payload.events ?? []).filter(event =>
        matchesQuery(event, query),
      );
      items.push(...events.reverse().map(event => ({ ...event, uploadId })));
    }
    return { items, nextCursor: null };
  };
}

function matchesQuery(event: EvaluatedEvent, query: QueuedEventQuery): boolean {
  const {
    sensor = event.sensor,
    from = event.occurredAt,
    to = event.occurredAt,
  } = query;
  return (
    event.sensor === sensor &&
    from <= event.occurredAt &&
    event.occurredAt <= to &&
    (event.isViolation || !query.excludesOrdinaryEvents)
  );
}
