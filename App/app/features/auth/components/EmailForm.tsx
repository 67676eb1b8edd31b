import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { requestCodeBodySchema } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { FormTextField } from '@app/components/FormTextField';
import { IntroLayout } from '@app/components/IntroLayout';

import { useRequestCodeMutation } from '../endpoints';

interface Props {
  serverUrl: string;
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ serverUrl, initialEmail, onCodeSent }: Props) {
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestCodeBodySchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(async body => {
    const result = await requestCode({ serverUrl, body });
    if (!result.error) onCodeSent(body.email);
  });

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
    </IntroLayout>
  );
}
