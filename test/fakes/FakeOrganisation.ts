import { v7 as createUuid } from 'uuid';

import {
  appendNameSuffix,
  applyEventSummary,
  applyTagUpdate,
  createTag,
  type CreateTagBody,
  evaluateEvent,
  type EventInput,
  getNameKey,
  type ProfileTemplate,
  type SensorEvent,
  summarizeEvents,
  type Tag,
  type UpdateTagBody,
  type User,
} from '@haulfinch/data';

import { FakeHttpError } from './FakeHttpError';

/** One organisation's records in `FakeApiServer`. The rules come from `Data`. */
export class FakeOrganisation {
  readonly id = createUuid();
  readonly tags = new Map<string, Tag>();
  readonly templates = new Map<string, ProfileTemplate>();
  private readonly eventsByKey = new Map<string, SensorEvent>();

  getTag(tagId: string): Tag {
    const tag = this.tags.get(tagId);
    if (!tag) throw new FakeHttpError(404, 'notFound');
    return tag;
  }

  findTagByDeviceId(deviceId: string): Tag | undefined {
    return [...this.tags.values()].find(tag => tag.deviceId === deviceId);
  }

  isNameTaken(name: string, ownDeviceId: string): boolean {
    return [...this.tags.values()].some(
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
    if (body.name && this.isNameTaken(tag.name, tag.deviceId)) {
      throw new FakeHttpError(
        409,
        'nameTaken',
        'Another tag already has this name',
      );
    }
    return this.saveTag(tag);
  }

  /** Returns the number of events that were not stored yet. */
  insertEvents(
    tag: Tag,
    sequenceEpoch: number,
    inputs: EventInput[],
    user: User,
  ) {
    const insertedEvents: SensorEvent[] = [];
    for (const input of inputs) {
      const key = `${tag.id}/${sequenceEpoch}/${input.tagSeq}`;
      if (this.eventsByKey.has(key)) continue;
      const event = {
        ...evaluateEvent(input, { tag, sequenceEpoch, nowMs: Date.now() }),
        id: createUuid(),
        tagId: tag.id,
        readBy: user.id,
        forwarded: false,
      };
      this.eventsByKey.set(key, event);
      insertedEvents.push(event);
    }
    const summary = summarizeEvents(insertedEvents);
    if (summary) this.saveTag(applyEventSummary(tag, summary));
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

  saveTag(tag: Tag): Tag {
    const savedTag = { ...tag, revision: tag.revision + 1 };
    this.tags.set(tag.id, savedTag);
    return savedTag;
  }
}
