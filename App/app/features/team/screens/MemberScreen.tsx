import { useController, useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';

import { createUserBodySchema, type Role, roleSchema } from '@haulfinch/data';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { DestructiveRow } from '@app/components/DestructiveRow';
import { FieldRow } from '@app/components/FieldRow';
import { FormTextField } from '@app/components/FormTextField';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import {
  getLatestMutation,
  MutationModal,
} from '@app/components/MutationModal';
import { ROLE_LABELS } from '@app/consts/roleLabels';
import type { AppScreenProps } from '@app/navigation/types';

import {
  useCreateUserMutation,
  useRemoveUserMutation,
  useUpdateUserMutation,
} from '../endpoints';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  driver: 'Sets up, configures and reads out tags.',
  manager:
    'Also receives alerts, edits templates, removes tags and manages the team.',
};

export function MemberScreen({ route }: AppScreenProps<'Member'>) {
  const { user } = route.params;
  const [createUser, creation] = useCreateUserMutation();
  const [updateUser, update] = useUpdateUserMutation();
  const [removeUser, removal] = useRemoveUserMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(createUserBodySchema),
    defaultValues: { email: user?.email ?? '', role: user?.role ?? 'driver' },
  });
  const { value: selectedRole, onChange: selectRole } = useController({
    control,
    name: 'role',
  }).field;

  return (
    <MutationModal
      mutation={user ? getLatestMutation(update, removal) : creation}
      isDirty={formState.isDirty}
      submitLabel="Save"
      onSubmit={handleSubmit(body =>
        user ? updateUser({ id: user.id, body }) : createUser(body),
      )}
    >
      <ListSection footer="Members sign in with a code that is sent to this address.">
        {user ? (
          <ListRow title={user.email} />
        ) : (
          <FieldRow>
            <FormTextField
              control={control}
              name="email"
              label="E-mail address"
              keyboardType="email-address"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </FieldRow>
        )}
      </ListSection>
      <ListSection header="Role">
        {roleSchema.options.map(role => (
          <ChoiceRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={ROLE_DESCRIPTIONS[role]}
            isChecked={role === selectedRole}
            onPress={() => selectRole(role)}
          />
        ))}
      </ListSection>
      {user && (
        <ListSection>
          <DestructiveRow
            title="Remove from team"
            warning="They are signed out at once, and anything still queued on their phone is not sent. What they have already sent stays."
            confirmLabel="Remove"
            onConfirm={() => removeUser(user.id)}
          />
        </ListSection>
      )}
    </MutationModal>
  );
}
