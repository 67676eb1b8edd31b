import type {
  CreateTagBody,
  EvaluatedEvent,
  EventKey,
  EventSummary,
  SightingBatch,
  Tag,
  UpdateTagBody,
} from '@haulfinch/data';

export type UploadTarget = Pick<Tag, 'id' | 'deviceId' | 'name'>;

/** What the queue's index holds in memory about an upload. */
export type UploadContent =
  | {
      kind: 'registration';
      tag: UploadTarget;
      body: CreateTagBody & { id: string };
    }
  /** A change that the user made. */
  | { kind: 'edit'; tag: UploadTarget; body: UpdateTagBody }
  /** What the phone observed during a read-out. */
  | { kind: 'metadata'; tag: UploadTarget; body: UpdateTagBody }
  | {
      kind: 'events';
      tag: UploadTarget;
      eventCount: number;
      summary: EventSummary;
    }
  /** The tags that were in range at one time. */
  | { kind: 'sightings'; batchId: string };

/** The bulk of an upload, which stays on disk until it is sent. */
export interface UploadPayload {
  events?: EvaluatedEvent[];
  anchorEvent?: EventKey;
  sightingBatch?: SightingBatch;
}

export type PendingUpload = UploadContent & {
  id: string;
  accountId: string;
  /** Strictly increasing, so it is also the order of the queue. */
  queuedAtMs: number;
  attempts: number;
  nextAttemptAtMs: number;
};

export interface RejectedUpload {
  upload: PendingUpload;
  reason: string;
}

/** One storage row. It is enough to rebuild the upload's index entry. */
export interface UploadRow {
  upload: PendingUpload;
  payload: UploadPayload;
}

/** The server's tag id, by the id that the phone chose in an offline set-up. */
export type TagAliases = Record<string, string>;
