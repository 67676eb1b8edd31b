import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';

import { signInCodeSchema, verifyCodeBodySchema } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { FormTextField } from '@app/components/FormTextField';
import { IntroLayout } from '@app/components/IntroLayout';
import { Stack } from '@app/components/Stack';

import { useVerifyCodeMutation } from '../endpoints';
import { ResendCodeButton } from './ResendCodeButton';

interface Props {
  serverUrl: string;
  email: string;
  onBack(): void;
}

export function CodeForm({ serverUrl, email, onBack }: Props) {
  const [verifyCode, { error, isLoading, reset: resetError }] =
    useVerifyCodeMutation();
  const {
    control,
    handleSubmit,
    reset: resetForm,
  } = useForm({
    resolver: standardSchemaResolver(verifyCodeBodySchema),
    defaultValues: { email, code: '' },
  });

  // This step has no route of its own, so Android's Back would leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);

  const submitForm = handleSubmit(body => verifyCode({ serverUrl, body }));

  return (
    <IntroLayout
      title="Check your inbox"
      message={`If ${email} has an account, a 6-digit code is on its way. It is valid for 10 minutes.`}
      footer={
        <>
          <ApiErrorNotice error={error} />
          <ActionButton
            label="Sign in"
            isBusy={isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={text => {
          if (!isLoading && signInCodeSchema.safeParse(text).success)
            void submitForm();
        }}
        onSubmitEditing={() => submitForm()}
      />
      <Stack gap={4}>
        <ResendCodeButton
          serverUrl={serverUrl}
          email={email}
          onCodeSent={() => {
            resetForm();
            resetError();
          }}
        />
        <ActionButton
          variant="text"
          label="Use another address"
          onPress={onBack}
        />
      </Stack>
    </IntroLayout>
  );
}
