import { z } from 'zod';

import {
  type EventInput,
  MAX_EPOCH_MS,
  MAX_INT32,
  MAX_TAG_INFO_LENGTH,
  SECOND_MS,
  sensorSchema,
  tagSeqSchema,
  toTimestamp,
} from '@haulfinch/data';

import type { TagInfo } from '../types';
import { removeFloatNoise } from './json';

/** Adjusts values that the API would refuse, so they cannot block a set-up. */
export const infoPayloadSchema = z
  .object({ fw: z.string(), model: z.string(), opHours: z.number() })
  .transform(({ fw, model, opHours }): TagInfo => ({
    firmware: sanitizeText(fw),
    model: sanitizeText(model),
    operatingHours: clampValue(Math.floor(opHours), 0, MAX_INT32),
  }));

/** A clamped `ts` keeps its event, which is then marked as an invalid clock. */
const eventPayloadSchema = z
  .object({
    seq: tagSeqSchema,
    sensor: sensorSchema,
    value: z.number(),
    ts: z.number(),
  })
  .transform(({ seq, sensor, value, ts }): EventInput => ({
    tagSeq: seq,
    sensor,
    value: removeFloatNoise(value),
    occurredAt: toTimestamp(
      clampValue(Math.round(ts * SECOND_MS), 0, MAX_EPOCH_MS),
    ),
  }));

const endMarkerSchema = z.object({ end: z.literal(true) });

export const eventStreamPayloadSchema = z.union([
  eventPayloadSchema,
  endMarkerSchema,
]);

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function sanitizeText(text: string): string {
  const printableText = text.replace(/[\p{Cc}\p{Cs}]/gu, '').trim();
  return Array.from(printableText).slice(0, MAX_TAG_INFO_LENGTH).join('');
}
