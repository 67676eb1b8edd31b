import { Buffer } from 'buffer';
import { z } from 'zod';

import {
  type Acceleration,
  type TagConfiguration,
  tagConfigurationSchema,
} from '@haulfinch/data';

import { TagError } from '../TagError';
import type { TagInfo } from '../types';
import { parseJson, removeFloatNoise } from './json';
import { infoPayloadSchema } from './schemas';

export function decodeInfo(bytes: Uint8Array): TagInfo {
  return validatePayload('Info', infoPayloadSchema, decodeJson(bytes));
}

/** Returns null when the tag holds no valid configuration. */
export function decodeConfiguration(
  bytes: Uint8Array,
): TagConfiguration | null {
  return tagConfigurationSchema.safeParse(decodeJson(bytes)).data ?? null;
}

/** Also removes other fields, such as those of a template. */
export function validateConfiguration(
  configuration: TagConfiguration,
): TagConfiguration {
  return validatePayload('Config', tagConfigurationSchema, configuration);
}

/** Rounding keeps every valid configuration within an attribute's 512 bytes. */
export function encodePayload(
  payload: TagConfiguration | Acceleration,
): Uint8Array {
  return Buffer.from(JSON.stringify(payload, normalizeField));
}

function decodeJson(bytes: Uint8Array): unknown {
  return parseJson(Buffer.from(bytes).toString('utf8'), normalizeField);
}

/** Rounds a number to the firmware's precision, and omits a null field. */
function normalizeField(_key: string, value: unknown): unknown {
  if (typeof value === 'number') return removeFloatNoise(value);
  return value ?? undefined;
}

function validatePayload<Value>(
  name: string,
  schema: z.ZodType<Value>,
  payload: unknown,
): Value {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  throw new TagError(
    'invalidData',
    `invalid ${name} payload: ${z.prettifyError(result.error)}`,
  );
}
