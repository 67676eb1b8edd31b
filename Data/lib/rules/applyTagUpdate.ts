import type { UpdateTagBody } from '../contracts/tags';
import type { Tag } from '../schemas/tag';
import { clampToPresent } from './clock';
import { refreshCondition } from './condition';
import { isSameConfiguration } from './configuration';
import { getSightingChanges } from './sighting';

/** Uploads arrive late and out of order, so none moves a tag back in time. */
export function applyTagUpdate(
  tag: Tag,
  update: UpdateTagBody,
  nowMs: number,
): Tag {
  return refreshCondition({
    ...tag,
    name: update.name ?? tag.name,
    calibration: update.calibration ?? tag.calibration,
    dueAt: update.dueAt === undefined ? tag.dueAt : update.dueAt,
    deliveredAt:
      update.deliveredAt === undefined
        ? tag.deliveredAt
        : update.deliveredAt && clampToPresent(update.deliveredAt, nowMs),
    ...getConfigurationChanges(tag, update, nowMs),
    ...getObservationChanges(tag, update, nowMs),
    ...getReadOutChanges(tag, update, nowMs),
  });
}

function getConfigurationChanges(
  tag: Tag,
  update: UpdateTagBody,
  nowMs: number,
): Partial<Tag> {
  const configuredAt = clampToPresent(update.configuredAt, nowMs);
  if (configuredAt < tag.configuredAt) return {};

  const configuration = {
    thresholds: update.thresholds ?? tag.thresholds,
    loggingIntervalS: update.loggingIntervalS ?? tag.loggingIntervalS,
  };
  if (isSameConfiguration(configuration, tag)) {
    return update.profileId ? { profileId: update.profileId } : {};
  }
  return {
    ...configuration,
    configuredAt,
    profileId: update.profileId ?? null,
    conditionEvent: null,
  };
}

function getObservationChanges(
  tag: Tag,
  update: UpdateTagBody,
  nowMs: number,
): Partial<Tag> {
  const { batteryPct, model, firmware, operatingHours } = update;
  const observedValues = [batteryPct, model, firmware, operatingHours];
  if (!update.lastSeenAt && observedValues.every(value => value == null)) {
    return {};
  }

  const seenAt = clampToPresent(update.lastSeenAt, nowMs);
  // Only a connection yields the info, so a later sighting does not outdate it.
  const hasNewerInfo =
    seenAt >= (tag.lastReadAt ?? tag.configuredAt) ||
    (operatingHours ?? 0) > tag.operatingHours;
  return {
    ...(hasNewerInfo ? getInfoChanges(tag, update) : {}),
    ...getSightingChanges(tag, seenAt, batteryPct),
  };
}

function getInfoChanges(tag: Tag, update: UpdateTagBody): Partial<Tag> {
  return {
    model: update.model ?? tag.model,
    firmware: update.firmware ?? tag.firmware,
    operatingHours: update.operatingHours ?? tag.operatingHours,
  };
}

function getReadOutChanges(
  tag: Tag,
  update: UpdateTagBody,
  nowMs: number,
): Partial<Tag> {
  if (!update.lastReadAt) return {};
  const lastReadAt = clampToPresent(update.lastReadAt, nowMs);
  return tag.lastReadAt && lastReadAt < tag.lastReadAt ? {} : { lastReadAt };
}
