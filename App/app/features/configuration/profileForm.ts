import { z } from 'zod';

import { configurationFormSchema } from '@app/components/ConfigurationFields';

/** A configuration, and the template that it was copied from, if any. */
export const profileFormSchema = configurationFormSchema.extend({
  profileId: z.string().nullable(),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;
