import { useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';

import { acknowledgeBodySchema } from '@haulfinch/data';

import { FieldRow } from '@app/components/FieldRow';
import { FormTextField } from '@app/components/FormTextField';
import { ListSection } from '@app/components/ListSection';
import { MutationModal } from '@app/components/MutationModal';
import type { AppScreenProps } from '@app/navigation/types';

import { useAcknowledgeIncidentsMutation } from '../endpoints';

export function AcknowledgeScreen({ route }: AppScreenProps<'Acknowledge'>) {
  const { tagId, tagName } = route.params;
  const [acknowledgeIncidents, mutation] = useAcknowledgeIncidentsMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(acknowledgeBodySchema),
    defaultValues: { note: '' },
  });

  return (
    <MutationModal
      mutation={mutation}
      isDirty={formState.isDirty}
      submitLabel="Acknowledge"
      onSubmit={handleSubmit(body => acknowledgeIncidents({ tagId, body }))}
    >
      <ListSection
        header={tagName}
        footer="This covers all of the tag's open alerts and stops their reminders. Your team sees that you have taken it on. If it gets much worse, managers are alerted again."
      >
        <FieldRow>
          <FormTextField
            control={control}
            name="note"
            label="Note (optional)"
            placeholder="What you did about it"
            multiline
          />
        </FieldRow>
      </ListSection>
    </MutationModal>
  );
}
