import { v7 as createUuid } from 'uuid';

import {
  appendNameSuffix,
  applyPosition,
  applySighting,
  applyStoredEvents,
  applyTagUpdate,
  clampToPresent,
  createTag,
  type CreateTagBody,
  evaluateEvent,
  type EventInput,
  type EventKey,
  type FixInput,
  getNameKey,
  type LocationFix,
  type Photo,
  type ProfileTemplate,
  resolveSequenceEpoch,
  type SensorEvent,
  type SightingBatch,
  type SightingBatchResponse,
  type Tag,
  type UpdateTagBody,
  type User,
} from '@haulfinch/data';

import { FakeAlerts } from './FakeAlerts';
import { createNameTakenError, FakeHttpError } from './FakeHttpError';

interface EventBatch {
  sequenceEpoch: number;
  anchorEvent?: EventKey | null;
  events: EventInput[];
}

/** One organisation's records in `FakeApiServer`. The rules come from `Data`. */
export class FakeOrganisation {
  readonly id = createUuid();
  readonly tags = new Map<string, Tag>();
  readonly templates = new Map<string, ProfileTemplate>();
  readonly photos = new Map<string, { photo: Photo; file: Blob }>();
  readonly deletedPhotoIds = new Set<string>();
  readonly alerts = new FakeAlerts();
  private readonly fixesByKey = new Map<string, LocationFix>();
  private readonly eventsByKey = new Map<string, SensorEvent>();

  getTag(tagId: string): Tag {
    const tag = this.tags.get(tagId);
    if (!tag) throw new FakeHttpError(404, 'notFound');
    return tag;
  }

  listTags({ isRemoved = false } = {}): Tag[] {
    return [...this.tags.values()].filter(
      tag => (tag.removedAt !== null) === isRemoved,
    );
  }

  findTagByDeviceId(deviceId: string): Tag | undefined {
    return this.listTags().find(tag => tag.deviceId === deviceId);
  }

  isNameTaken(name: string, ownDeviceId: string): boolean {
    return this.listTags().some(
      tag =>
        tag.deviceId !== ownDeviceId &&
        getNameKey(tag.name) === getNameKey(name),
    );
  }

  registerTag(body: CreateTagBody, user: User): Tag {
    const registeredTag = this.findTagByDeviceId(body.deviceId);
    if (registeredTag) return registeredTag;
    const name = this.isNameTaken(body.name, body.deviceId)
      ? appendNameSuffix(body.name, body.deviceId.slice(-4))
      : body.name;
    const id = body.id ?? createUuid();
    return this.saveTag(createTag({ ...body, id, name }, user, Date.now()));
  }

  updateTag(tagId: string, body: UpdateTagBody): Tag {
    const tag = applyTagUpdate(this.getTag(tagId), body, Date.now());
    if (
      body.name &&
      !tag.removedAt &&
      this.isNameTaken(tag.name, tag.deviceId)
    ) {
      throw createNameTakenError('tag');
    }
    return this.saveTag(tag);
  }

  /** Returns the number of events that were not stored yet. */
  insertEvents(tag: Tag, { anchorEvent, ...batch }: EventBatch, user: User) {
    const nowMs = Date.now();
    const { sequenceEpoch, storedSeqs } = anchorEvent
      ? resolveSequenceEpoch(
          { ...batch, anchorEvent },
          this.listEvents(tag.id),
          nowMs,
        )
      : { ...batch, storedSeqs: new Set() };
    const events = batch.events.map(event =>
      evaluateEvent(event, { tag, sequenceEpoch, nowMs }),
    );

    const insertedEvents: SensorEvent[] = [];
    for (const event of events) {
      const key = `${tag.id}/${sequenceEpoch}/${event.tagSeq}`;
      if (this.eventsByKey.has(key) || storedSeqs.has(event.tagSeq)) continue;
      const ids = { id: createUuid(), tagId: tag.id, readBy: user.id };
      const storedEvent = { ...event, ...ids, forwarded: false };
      this.eventsByKey.set(key, storedEvent);
      insertedEvents.push(storedEvent);
    }
    this.alerts.raiseAlerts(tag, insertedEvents);
    this.saveTag(applyStoredEvents(tag, events, insertedEvents));
    return insertedEvents.length;
  }

  /** Newest first. */
  listEvents(tagId: string): SensorEvent[] {
    return [...this.eventsByKey.values()]
      .filter(event => event.tagId === tagId)
      .sort(
        (left, right) =>
          Date.parse(left.occurredAt) - Date.parse(right.occurredAt),
      )
      .reverse();
  }

  storeSightings(batch: SightingBatch, user: User): SightingBatchResponse {
    const { id, position } = batch;
    const seenAt = clampToPresent(batch.seenAt, Date.now());
    const previousFixCount = this.fixesByKey.size;
    const unknownTagIds: string[] = [];
    for (const { tagId, batteryPct } of batch.sightings) {
      const tag = this.tags.get(tagId);
      if (!tag) {
        unknownTagIds.push(tagId);
        continue;
      }
      this.saveTag(applySighting(tag, { seenAt, position }, batteryPct));
      if (!position) continue;
      const fix = { id, tagId, recordedAt: seenAt, reportedBy: user.id };
      this.fixesByKey.set(`${tagId}/${id}`, { ...position, ...fix });
    }
    const insertedFixCount = this.fixesByKey.size - previousFixCount;
    return { insertedFixCount, unknownTagIds };
  }

  /** Returns the number of fixes that were not stored yet. */
  insertFixes(tagId: string, inputs: FixInput[], user: User): number {
    const previousFixCount = this.fixesByKey.size;
    for (const input of inputs) {
      const id = input.id ?? createUuid();
      const recordedAt = clampToPresent(input.recordedAt, Date.now());
      const fix = { ...input, id, tagId, recordedAt, reportedBy: user.id };
      this.saveTag(applyPosition(this.getTag(tagId), fix, recordedAt));
      this.fixesByKey.set(`${tagId}/${id}`, fix);
    }
    return this.fixesByKey.size - previousFixCount;
  }

  /** In upload order. */
  listFixes(tagId: string): LocationFix[] {
    return [...this.fixesByKey.values()].filter(fix => fix.tagId === tagId);
  }

  saveTag(tag: Tag): Tag {
    const savedTag = { ...tag, revision: tag.revision + 1 };
    this.tags.set(tag.id, savedTag);
    return savedTag;
  }
}
