import {
  nameSchema,
  type TagConfiguration,
  templateDescriptionSchema,
} from '@haulfinch/data';

import {
  configurationFormSchema,
  toConfigurationFormValues,
} from '@app/components/ConfigurationFields';

export const templateFormSchema = configurationFormSchema.extend({
  name: nameSchema,
  description: templateDescriptionSchema,
});

export function toTemplateFormValues(
  source: TagConfiguration & { name?: string; description?: string },
) {
  const { name = '', description = '' } = source;
  return { ...toConfigurationFormValues(source), name, description };
}
