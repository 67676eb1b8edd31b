import { z } from 'zod';

import { eventKeySchema } from '../schemas/event';
import { phonePositionSchema } from '../schemas/location';
import { countSchema, idSchema } from '../schemas/primitives';
import { tagSchema } from '../schemas/tag';

export const MAX_BATCH_SIZE = 1000;
const MAX_SEQUENCE_EPOCH = 1_000_000;

/** Items are validated by `parseBatch`, so one cannot fail the whole request. */
const batchItemsSchema = z.array(z.unknown()).max(MAX_BATCH_SIZE);

/** `POST /tags/:id/events`. Each item is an `EventInput`. */
export const uploadEventsBodySchema = z.object({
  /** Defaults to the tag's current epoch. */
  sequenceEpoch: countSchema.max(MAX_SEQUENCE_EPOCH).nullish(),
  /** An event of the same log. With it, the server corrects a wrong epoch. */
  anchorEvent: eventKeySchema.nullish(),
  events: batchItemsSchema,
});

export const fixInputSchema = phonePositionSchema.extend({
  id: idSchema.nullish(),
});
export type FixInput = z.infer<typeof fixInputSchema>;

/** `POST /tags/:id/fixes`. Each item is a `FixInput`. */
export const uploadFixesBodySchema = z.object({ fixes: batchItemsSchema });

const rejectedItemSchema = z.object({ index: z.int(), message: z.string() });
type RejectedItem = z.infer<typeof rejectedItemSchema>;

export const batchResponseSchema = z.object({
  insertedCount: countSchema,
  duplicateCount: countSchema,
  rejected: z.array(rejectedItemSchema),
  tag: tagSchema,
});
export type BatchResponse = z.infer<typeof batchResponseSchema>;

export function parseBatch<Item>(
  itemSchema: z.ZodType<Item>,
  items: readonly unknown[],
): { accepted: Item[]; rejected: RejectedItem[] } {
  const accepted: Item[] = [];
  const rejected: RejectedItem[] = [];
  items.forEach((item, index) => {
    const result = itemSchema.safeParse(item);
    if (result.success) {
      accepted.push(result.data);
    } else {
      rejected.push({ index, message: describeIssues(result.error) });
    }
  });
  return { accepted, rejected };
}

function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => [...path, message].join(': '))
    .join('; ');
}
