import { useState } from 'react';

import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { Notice } from '@app/components/Notice';
import { FAILURE_MESSAGES } from '@app/features/tag-operations/operationText';
import { selectIsConfigurationUnconfirmed } from '@app/features/tag-operations/slice';
import { useAppSelector } from '@app/redux/hooks';

import type { ConfigureResult } from '../configureTag';

interface Props {
  deviceId: string;
  result: ConfigureResult;
  onSkipReadOut(): void;
}

export function ConfigureFailureNotice({
  deviceId,
  result,
  onSkipReadOut,
}: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isUnconfirmed = useAppSelector(state =>
    selectIsConfigurationUnconfirmed(state, deviceId),
  );
  if (!result.failure) return null;

  const skipAction = {
    label: 'Skip reading',
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <Notice
        tone="warning"
        message={FAILURE_MESSAGES[result.failure]}
        detail={
          isUnconfirmed
            ? "The tag's settings may have changed. Save again to be sure."
            : 'The tag still has its old settings.'
        }
        action={result.isBlockedByReadOut ? skipAction : undefined}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Save without reading?"
          message="New settings clear the tag's violation signal, and its unread readings will be compared with the new limits. A violation could go unnoticed."
          confirmLabel="Save anyway"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onSkipReadOut();
          }}
        />
      )}
    </>
  );
}
