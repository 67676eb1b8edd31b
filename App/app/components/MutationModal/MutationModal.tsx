import { type ReactNode, useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { QueryError } from '@app/api/describeApiError';
import { ActionButton } from '@app/components/ActionButton';
import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { FormModal } from '@app/components/FormModal';

interface MutationState {
  isLoading: boolean;
  isSuccess: boolean;
  error?: QueryError;
  startedTimeStamp?: number;
}

interface Props {
  /** The state of the RTK Query mutation that `onSubmit` starts. */
  mutation: MutationState;
  isDirty: boolean;
  submitLabel: string;
  onSubmit(): void;
  children: ReactNode;
}

/** A form that shows its mutation's error, and closes when it succeeds. */
export function MutationModal({ mutation, ...props }: Props) {
  const navigation = useNavigation();
  const { isLoading, isSuccess, error } = mutation;
  // Closing from an effect lets the unsaved-changes guard turn off first.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const footer = (
    <>
      <ApiErrorNotice error={error} />
      <ActionButton
        label={props.submitLabel}
        isBusy={isLoading}
        onPress={props.onSubmit}
      />
    </>
  );
  return (
    <FormModal
      hasUnsavedChanges={props.isDirty && !isSuccess}
      isSaving={isLoading}
      footer={footer}
    >
      {props.children}
    </FormModal>
  );
}

/** For a form that can both save and delete. */
export function getLatestMutation(
  first: MutationState,
  second: MutationState,
): MutationState {
  return (second.startedTimeStamp ?? 0) > (first.startedTimeStamp ?? 0)
    ? second
    : first;
}
