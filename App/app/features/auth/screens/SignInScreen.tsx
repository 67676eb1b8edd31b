import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { selectChosenServerUrl, serverUrlChosen } from '../slice';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const { buildSettings } = useServices();
  const serverUrl =
    useAppSelector(selectChosenServerUrl) ?? buildSettings.serverUrl;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <CodeForm
        serverUrl={serverUrl}
        email={email}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <EmailForm
      defaultValues={{ email, serverUrl }}
      onCodeSent={values => {
        dispatch(serverUrlChosen(values.serverUrl));
        setEmail(values.email);
        setIsCodeSent(true);
      }}
    />
  );
}
