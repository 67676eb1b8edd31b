import type {
  CreateTagBody,
  EvaluatedEvent,
  EventKey,
  EventSummary,
  Photo,
  SightingBatch,
  Tag,
  UpdateTagBody,
} from '@haulfinch/data';

export type UploadTarget = Pick<Tag, 'id' | 'deviceId' | 'name'>;

export type PhotoDetails = Pick<Photo, 'id' | 'caption' | 'takenAt'>;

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
  | { kind: 'photo'; tag: UploadTarget; photo: PhotoDetails; sizeBytes: number }
  | {
      kind: 'photoDeletion';
      tag: UploadTarget;
      photoId: string;
      /** The photo was unsent, so the server has it only if a response was lost. */
      wasUnsent: boolean;
    }
  /** The tags that were in range at one time. */
  | { kind: 'sightings'; batchId: string };

/** The bulk of an upload, which stays on disk until it is sent. */
export interface UploadPayload {
  events?: EvaluatedEvent[];
  anchorEvent?: EventKey;
  sightingBatch?: SightingBatch;
  /** The row was corrupt, and now only records that the upload is lost. */
  isLost?: boolean;
}

export type PendingUpload = UploadContent & {
  id: string;
  accountId: string;
  /** The order of the queue. Only concurrent enqueues can share a value. */
  queuedAtMs: number;
  attempts: number;
  nextAttemptAtMs: number;
  /** Consecutive attempts that could not read the storage row. */
  readFailureCount?: number;
};

export type PhotoUpload = Extract<PendingUpload, { kind: 'photo' }>;

export interface RejectedUpload {
  upload: PendingUpload;
  reason: string;
}

/** One storage row. It is enough to rebuild the upload's index entry. */
export interface UploadRow {
  upload: PendingUpload;
  payload: UploadPayload;
  /** Why the server last refused the upload. */
  rejectionReason?: string;
}

/** The server's tag id, by the id that the phone chose in an offline set-up. */
export type TagAliases = Record<string, string>;
