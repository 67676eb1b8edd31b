import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';

import { nameSchema } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import {
  DEFAULT_CONFIGURATION,
  toConfigurationFormValues,
} from '@app/components/ConfigurationFields';
import { FieldRow } from '@app/components/FieldRow';
import { FormModal } from '@app/components/FormModal';
import { FormTextField } from '@app/components/FormTextField';
import { ListSection } from '@app/components/ListSection';
import { Notice } from '@app/components/Notice';
import { selectSighting } from '@app/features/scanning/selectors';
import { OperationControls } from '@app/features/tag-operations/components/OperationControls';
import { useCancelOnClose } from '@app/features/tag-operations/hooks/useCancelOnClose';
import { FAILURE_MESSAGES } from '@app/features/tag-operations/operationText';
import {
  selectIsConfigurationUnconfirmed,
  selectOperationProgress,
} from '@app/features/tag-operations/slice';
import { NAME_TAKEN_MESSAGE } from '@app/features/tags/editing/isNameTaken';
import { selectLastUsedTemplate } from '@app/features/templates/slice';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { ProfileFields } from '../components/ProfileFields';
import { findSetupConflict, type SetupConflict } from '../findSetupConflict';
import { profileFormSchema } from '../profileForm';
import { setUpTag } from '../setUpTag';

const setupFormSchema = profileFormSchema.extend({ name: nameSchema });

const CONFLICT_MESSAGES: Record<SetupConflict, string> = {
  nameTaken: NAME_TAKEN_MESSAGE,
  ownOrganisation: 'A colleague has already set up this tag.',
  otherOrganisation: 'This tag belongs to another organisation.',
  ownerUnknown:
    'This tag has been used before. Go online, so that Haulfinch can check that it is free.',
};

export function SetupScreen({ route, navigation }: AppScreenProps<'Setup'>) {
  const { deviceId } = route.params;
  const sighting = useAppSelector(state => selectSighting(state, deviceId));
  const dispatch = useAppDispatch();
  const isWriteUnconfirmed = useAppSelector(state =>
    selectIsConfigurationUnconfirmed(state, deviceId),
  );
  const isWriting = useAppSelector(
    state => selectOperationProgress(state, deviceId) !== undefined,
  );
  const template = useAppSelector(selectLastUsedTemplate);
  const form = useForm({
    resolver: standardSchemaResolver(setupFormSchema),
    mode: 'onTouched',
    defaultValues: {
      ...toConfigurationFormValues(template ?? DEFAULT_CONFIGURATION),
      name: '',
      profileId: template?.id ?? null,
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  useCancelOnClose(deviceId, isSubmitting);

  // Navigating from an effect lets the unsaved-changes guard turn off first.
  const [tagId, setTagId] = useState<string>();
  useEffect(() => {
    if (tagId) navigation.replace('TagDetail', { tagId });
  }, [navigation, tagId]);

  const submitForm = form.handleSubmit(async values => {
    const { name, profileId, ...configuration } = values;
    if (!sighting) {
      form.setError('root', { message: FAILURE_MESSAGES.tagLost });
      return;
    }
    // This phone's own interrupted set-up does not make the tag a reused one.
    const advertisement = isWriteUnconfirmed
      ? { ...sighting, isUnconfigured: true }
      : sighting;
    const conflict = await dispatch(findSetupConflict(advertisement, name));
    if (conflict) {
      form.setError(
        conflict === 'nameTaken' ? 'name' : 'root',
        { message: CONFLICT_MESSAGES[conflict] },
        { shouldFocus: true },
      );
      return;
    }
    // The user can have closed the screen during a slow check.
    if (!navigation.isFocused()) return;

    const { value, failure } = await dispatch(
      setUpTag({ advertisement, name, configuration, profileId }),
    );
    if (failure) form.setError('root', { message: FAILURE_MESSAGES[failure] });
    setTagId(value);
  });

  const footer = (
    <OperationControls deviceId={deviceId}>
      {errors.root?.message && (
        <Notice tone="warning" message={errors.root.message} />
      )}
      <ActionButton label="Save" isBusy={isSubmitting} onPress={submitForm} />
    </OperationControls>
  );

  return (
    <FormProvider {...form}>
      <FormModal
        isSaving={isWriting}
        hasUnsavedChanges={isDirty && !tagId}
        footer={footer}
      >
        <ListSection header={`Tag ${deviceId}`}>
          <FieldRow>
            <FormTextField
              control={form.control}
              name="name"
              label="Name"
              placeholder="For example, Vaccines pallet 7"
              returnKeyType="done"
            />
          </FieldRow>
        </ListSection>
        <ProfileFields />
      </FormModal>
    </FormProvider>
  );
}
