import { z } from 'zod';

import { idSchema } from '@haulfinch/data';

export const payloadSchemas = {
  markAlertsFailed: z.object({ orgId: idSchema, alertIds: z.array(idSchema) }),
  sendReminder: z.object({ orgId: idSchema, tagId: idSchema }),
  sendAlertEmail: z.object({
    orgId: idSchema,
    userId: idSchema,
    /** The cooldown that this job ends. */
    cooldownId: idSchema.optional(),
  }),
  purgeExpiredData: z.object({}),
};

type TaskName = keyof typeof payloadSchemas;

export type JobPayload<Name extends TaskName> = z.infer<
  (typeof payloadSchemas)[Name]
>;

interface TaskJob<Name extends TaskName> {
  task: Name;
  payload: JobPayload<Name>;
  delayMs?: number;
  /** Replaces the waiting job that has the same key. */
  key?: string;
}

export type Job = { [Name in TaskName]: TaskJob<Name> }[TaskName];
