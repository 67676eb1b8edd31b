import { useState } from 'react';

import { useServices } from '@app/services/ServicesContext';

import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';

export function SignInScreen() {
  const { serverUrl } = useServices().buildSettings;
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
      serverUrl={serverUrl}
      initialEmail={email}
      onCodeSent={address => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
