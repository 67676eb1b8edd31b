import { z } from 'zod';

import { tagConfigurationSchema } from '../schemas/configuration';
import { tagSeqSchema } from '../schemas/event';
import {
  countSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../schemas/primitives';
import { sensorSchema } from '../schemas/sensor';
import {
  accelerationSchema,
  batteryPctSchema,
  deviceIdSchema,
} from '../schemas/tag';
import { pageQuerySchema } from './common';

export const MAX_TAG_INFO_LENGTH = 40;

/** Keeps the URL under 4 kB. */
export const MAX_TAG_IDS_PER_QUERY = 100;

const writableTagSchema = tagConfigurationSchema.extend({
  name: nameSchema,
  model: createTextSchema(MAX_TAG_INFO_LENGTH),
  firmware: createTextSchema(MAX_TAG_INFO_LENGTH),
  batteryPct: batteryPctSchema,
  operatingHours: countSchema,
  profileId: idSchema.nullish(),
  /** When the configuration was written to the tag. Defaults to the present. */
  configuredAt: timestampSchema.nullish(),
});

/** `GET /tags`. `ids` is comma-separated, and limits the list to those tags. */
export const tagPageQuerySchema = pageQuerySchema.extend({
  ids: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(MAX_TAG_IDS_PER_QUERY))
    .optional(),
  /** Lists the removed tags instead of the others. For managers only. */
  isRemoved: z.stringbool().optional(),
});
export type TagPageQuery = z.infer<typeof tagPageQuerySchema>;

/** `GET /tags/revisions`. `digest` is that of the last response. */
export const tagRevisionsQuerySchema = z.object({
  digest: z.string().optional(),
});

export const tagRevisionsSchema = z.object({
  digest: z.string(),
  /** Every tag's revision, by id. Null if the request's `digest` is current. */
  revisions: z.record(z.string(), z.number()).nullable(),
});
export type TagRevisions = z.infer<typeof tagRevisionsSchema>;

/** `POST /tags` */
export const createTagBodySchema = writableTagSchema.extend({
  id: idSchema.nullish(),
  deviceId: deviceIdSchema,
  setupTagSeq: tagSeqSchema.nullish(),
});
export type CreateTagBody = z.infer<typeof createTagBodySchema>;

/** `PATCH /tags/:id` */
export const updateTagBodySchema = writableTagSchema.extend({
  name: writableTagSchema.shape.name.nullish(),
  model: writableTagSchema.shape.model.nullish(),
  firmware: writableTagSchema.shape.firmware.nullish(),
  batteryPct: writableTagSchema.shape.batteryPct.nullish(),
  operatingHours: writableTagSchema.shape.operatingHours.nullish(),
  thresholds: writableTagSchema.shape.thresholds.nullish(),
  loggingIntervalS: writableTagSchema.shape.loggingIntervalS.nullish(),
  calibration: accelerationSchema.nullish(),
  /** When battery, model, firmware and operating hours were observed. */
  lastSeenAt: timestampSchema.nullish(),
  lastReadAt: timestampSchema.nullish(),
  /** For these two, null clears the value. */
  dueAt: timestampSchema.nullish(),
  deliveredAt: timestampSchema.nullish(),
});
export type UpdateTagBody = z.infer<typeof updateTagBodySchema>;

/** `GET /tags/availability`: asked before anything is written to a new tag. */
export const tagAvailabilityQuerySchema = z.object({
  deviceId: deviceIdSchema,
  name: nameSchema,
});
export type TagAvailabilityQuery = z.infer<typeof tagAvailabilityQuerySchema>;

export const tagAvailabilitySchema = z.object({
  deviceOwner: z.enum(['none', 'ownOrganisation', 'otherOrganisation']),
  isNameAvailable: z.boolean(),
});
export type TagAvailability = z.infer<typeof tagAvailabilitySchema>;

/** `GET /tags/:id/events` */
export const eventPageQuerySchema = pageQuerySchema.extend({
  sensor: sensorSchema.optional(),
});
export type EventPageQuery = z.infer<typeof eventPageQuerySchema>;
