import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { v7 as createUuid } from 'uuid';

import {
  ConfigurationFields,
  DEFAULT_CONFIGURATION,
} from '@app/components/ConfigurationFields';
import { DestructiveRow } from '@app/components/DestructiveRow';
import { FieldRow } from '@app/components/FieldRow';
import { FormTextField } from '@app/components/FormTextField';
import { ListSection } from '@app/components/ListSection';
import {
  getLatestMutation,
  MutationModal,
} from '@app/components/MutationModal';
import type { AppScreenProps } from '@app/navigation/types';

import { PresetChips } from '../components/PresetChips';
import {
  useDeleteTemplateMutation,
  useSaveTemplateMutation,
} from '../endpoints';
import { TEMPLATE_PRESETS, type TemplatePreset } from '../presets';
import { templateFormSchema, toTemplateFormValues } from '../templateForm';

export function EditTemplateScreen({ route }: AppScreenProps<'EditTemplate'>) {
  const { template } = route.params;
  const [id] = useState(() => template?.id ?? createUuid());
  const [saveTemplate, saving] = useSaveTemplateMutation();
  const [deleteTemplate, deletion] = useDeleteTemplateMutation();
  const form = useForm({
    resolver: standardSchemaResolver(templateFormSchema),
    mode: 'onTouched',
    defaultValues: toTemplateFormValues(template ?? DEFAULT_CONFIGURATION),
  });

  function applyPreset(preset: TemplatePreset) {
    const { name, description } = form.getValues();
    const isNameTyped =
      name !== '' && !TEMPLATE_PRESETS.some(other => other.name === name);
    const values = {
      ...preset,
      description,
      name: isNameTyped ? name : preset.name,
    };
    form.reset(toTemplateFormValues(values), { keepDefaultValues: true });
  }

  return (
    <FormProvider {...form}>
      <MutationModal
        mutation={getLatestMutation(saving, deletion)}
        isDirty={form.formState.isDirty}
        submitLabel="Save"
        onSubmit={form.handleSubmit(body =>
          saveTemplate({ id, isNew: !template, body }),
        )}
      >
        {!template && <PresetChips onSelect={applyPreset} />}
        <ListSection
          footer={
            template &&
            'Changes apply to tags that are set up or configured from now on.'
          }
        >
          <FieldRow>
            <FormTextField control={form.control} name="name" label="Name" />
            <FormTextField
              control={form.control}
              name="description"
              label="Description (optional)"
              multiline
            />
          </FieldRow>
        </ListSection>
        <ConfigurationFields />
        {template && (
          <ListSection>
            <DestructiveRow
              title="Delete template"
              warning="Tags that use it keep their limits."
              confirmLabel="Delete"
              onConfirm={() => deleteTemplate(id)}
            />
          </ListSection>
        )}
      </MutationModal>
    </FormProvider>
  );
}
