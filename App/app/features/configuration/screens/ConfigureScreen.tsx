import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';

import {
  describeThresholds,
  isSameConfiguration,
  type Tag,
} from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { toConfigurationFormValues } from '@app/components/ConfigurationFields';
import { FormModal } from '@app/components/FormModal';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { Notice } from '@app/components/Notice';
import { SuccessScreen } from '@app/components/SuccessScreen';
import { describeNewEvents } from '@app/features/read-out/describeReadOutResult';
import { OperationControls } from '@app/features/tag-operations/components/OperationControls';
import { useCancelOnClose } from '@app/features/tag-operations/hooks/useCancelOnClose';
import { TagGuard } from '@app/features/tags/components/TagGuard';
import { selectTemplates } from '@app/features/templates/slice';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { ConfigurationNotice } from '../components/ConfigurationNotice';
import { ConfigureFailureNotice } from '../components/ConfigureFailureNotice';
import { ProfileFields } from '../components/ProfileFields';
import { type ConfigureResult, configureTag } from '../configureTag';
import { profileFormSchema } from '../profileForm';

export function ConfigureScreen({ route }: AppScreenProps<'Configure'>) {
  return (
    <TagGuard tagId={route.params.tagId}>
      {tag => <ConfigureForm tag={tag} />}
    </TagGuard>
  );
}

function ConfigureForm({ tag }: { tag: Tag }) {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ConfigureResult>();
  // A template that was edited since no longer describes the tag.
  const template = useAppSelector(selectTemplates).find(
    other => other.id === tag.profileId && isSameConfiguration(other, tag),
  );
  const form = useForm({
    resolver: standardSchemaResolver(profileFormSchema),
    mode: 'onChange',
    defaultValues: {
      ...toConfigurationFormValues(tag),
      profileId: template?.id ?? null,
    },
  });
  const { isDirty, isValid, isSubmitting } = form.formState;
  useCancelOnClose(tag.deviceId, isSubmitting);

  function submitForm({ skipsReadOut }: { skipsReadOut: boolean }) {
    return form.handleSubmit(async ({ profileId, ...configuration }) => {
      setResult(
        await dispatch(
          configureTag(tag, { configuration, profileId, skipsReadOut }),
        ),
      );
    })();
  }

  if (result && !result.failure) {
    return (
      <SuccessScreen
        title="Saved on the tag"
        message={describeThresholds(tag.thresholds)}
      >
        {result.totals.newEventCount > 0 && (
          <Notice
            tone={result.totals.violationCount > 0 ? 'violation' : 'muted'}
            message={describeNewEvents(result.totals)}
            detail="These were compared with the old limits."
          />
        )}
      </SuccessScreen>
    );
  }

  const footer = (
    <OperationControls deviceId={tag.deviceId}>
      {result && (
        <ConfigureFailureNotice
          deviceId={tag.deviceId}
          result={result}
          onSkipReadOut={() => submitForm({ skipsReadOut: true })}
        />
      )}
      <ActionButton
        label="Save"
        isDisabled={!isValid}
        isBusy={isSubmitting}
        onPress={() => submitForm({ skipsReadOut: false })}
      />
    </OperationControls>
  );

  return (
    <FormProvider {...form}>
      <FormModal
        isSaving={isSubmitting}
        hasUnsavedChanges={isDirty}
        footer={footer}
      >
        <ConfigurationNotice tag={tag} />
        <ListSection header="Current settings">
          <ListRow
            title={tag.name}
            subtitle={describeThresholds(tag.thresholds)}
          />
        </ListSection>
        <ProfileFields isInitiallyCollapsed={!template} />
      </FormModal>
    </FormProvider>
  );
}
