import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';

import { requestCodeBodySchema } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { FormTextField } from '@app/components/FormTextField';
import { IntroLayout } from '@app/components/IntroLayout';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useServices } from '@app/services/ServicesContext';

import { useRequestCodeMutation } from '../endpoints';
import { createServerUrlSchema } from '../serverUrl';

interface EmailFormValues {
  email: string;
  serverUrl: string;
}

interface Props {
  defaultValues: EmailFormValues;
  onCodeSent(values: EmailFormValues): void;
}

export function EmailForm({ defaultValues, onCodeSent }: Props) {
  const { buildSettings } = useServices();
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();
  const [isEditingServer, setIsEditingServer] = useState(
    defaultValues.serverUrl === '',
  );
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(
      requestCodeBodySchema.extend({
        serverUrl: createServerUrlSchema(buildSettings),
      }),
    ),
    defaultValues,
  });

  const submitForm = handleSubmit(
    async ({ email, serverUrl }) => {
      const result = await requestCode({ serverUrl, body: { email } });
      if (!result.error) onCodeSent({ email, serverUrl });
    },
    errors => {
      if (errors.serverUrl) setIsEditingServer(true);
    },
  );

  return (
    <IntroLayout
      title="Haulfinch"
      message="Know the condition of every load. Sign in with your work e-mail address, and we'll send you a one-time code."
      footer={
        <>
          <ApiErrorNotice error={error} />
          <ActionButton
            label="Send code"
            isBusy={isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {isEditingServer ? (
        <FormTextField
          control={control}
          name="serverUrl"
          label="Your company's server"
          placeholder="haulfinch.company.com"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <ListSection>
          <ListRow
            title="Server"
            subtitle={defaultValues.serverUrl}
            onPress={() => setIsEditingServer(true)}
          />
        </ListSection>
      )}
    </IntroLayout>
  );
}
