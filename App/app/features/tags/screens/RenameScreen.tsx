import { useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { z } from 'zod';

import { nameSchema, type Tag } from '@haulfinch/data';

import { FieldRow } from '@app/components/FieldRow';
import { FormTextField } from '@app/components/FormTextField';
import { ListSection } from '@app/components/ListSection';
import { MutationModal } from '@app/components/MutationModal';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';

import { TagGuard } from '../components/TagGuard';
import { useEditTagMutation } from '../editing/endpoints';
import { isNameTaken, NAME_TAKEN_MESSAGE } from '../editing/isNameTaken';
import { selectTagsByDeviceId } from '../selectors';

export function RenameScreen({ route }: AppScreenProps<'Rename'>) {
  return (
    <TagGuard tagId={route.params.tagId}>
      {tag => <RenameForm tag={tag} />}
    </TagGuard>
  );
}

function RenameForm({ tag }: { tag: Tag }) {
  const tags = useAppSelector(selectTagsByDeviceId);
  const [editTag, mutation] = useEditTagMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(
      z.object({
        name: nameSchema.refine(
          name => !isNameTaken(tags, name, tag.deviceId),
          NAME_TAKEN_MESSAGE,
        ),
      }),
    ),
    defaultValues: { name: tag.name },
  });
  const submitForm = handleSubmit(body => editTag({ tag, body }));

  return (
    <MutationModal
      mutation={mutation}
      isDirty={formState.isDirty}
      submitLabel="Save"
      onSubmit={submitForm}
    >
      <ListSection>
        <FieldRow>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
        </FieldRow>
      </ListSection>
    </MutationModal>
  );
}
