import { useState } from 'react';

import { SECOND_MS } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { Notice } from '@app/components/Notice';
import { useCurrentTimeMs } from '@app/hooks/useCurrentTimeMs';

import { useRequestCodeMutation } from '../endpoints';

const RESEND_DELAY_S = 30;

export function ResendCodeButton({
  serverUrl,
  email,
  onCodeSent,
}: {
  serverUrl: string;
  email: string;
  onCodeSent(): void;
}) {
  const [requestCode, { error, isLoading, isSuccess, fulfilledTimeStamp }] =
    useRequestCodeMutation();
  // Counted by the clock, because timers stop while the user is in the mail app.
  const nowMs = useCurrentTimeMs(SECOND_MS);
  const [firstSentAtMs] = useState(nowMs);
  const elapsedMs = Math.max(nowMs - (fulfilledTimeStamp ?? firstSentAtMs), 0);
  const remainingS = RESEND_DELAY_S - Math.floor(elapsedMs / SECOND_MS);

  return (
    <>
      <ActionButton
        variant="text"
        label={
          remainingS > 0
            ? `Send a new code in ${remainingS} s`
            : 'Send a new code'
        }
        isDisabled={remainingS > 0}
        isBusy={isLoading}
        onPress={async () => {
          const result = await requestCode({ serverUrl, body: { email } });
          if (!result.error) onCodeSent();
        }}
      />
      {isSuccess && (
        <Notice
          tone="primary"
          message="A new code is on its way. Only the newest one works."
        />
      )}
      <ApiErrorNotice error={error} />
    </>
  );
}
