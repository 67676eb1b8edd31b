import { z } from 'zod';

import { tagConfigurationSchema } from './configuration';
import { sensorEventSchema } from './event';
import { locationFixSchema } from './location';
import { idSchema, timestampSchema } from './primitives';
import { conditionSchema } from './tag';

const entrySchema = z.object({ id: idSchema, occurredAt: timestampSchema });

export const timelineEntrySchema = z.discriminatedUnion('kind', [
  entrySchema.extend({ kind: z.literal('event'), event: sensorEventSchema }),
  entrySchema.extend({ kind: z.literal('fix'), fix: locationFixSchema }),
  entrySchema.extend({
    kind: z.literal('conditionChange'),
    previousCondition: conditionSchema,
    condition: conditionSchema,
  }),
  entrySchema.extend({
    kind: z.literal('configurationChange'),
    /** Null for the set-up. */
    previousConfiguration: tagConfigurationSchema.nullable(),
    configuration: tagConfigurationSchema,
    changedByEmail: z.string(),
  }),
]);
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
