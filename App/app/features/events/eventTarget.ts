import { z } from 'zod';

import { evaluatedEventSchema } from '@haulfinch/data';

/** It holds the whole event, so that Event Detail opens without a network. */
export const eventTargetSchema = z.object({
  tagId: z.string(),
  event: evaluatedEventSchema,
});
export type EventTarget = z.infer<typeof eventTargetSchema>;
