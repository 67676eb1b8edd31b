import { useState } from 'react';

import { ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { ListRow } from '@app/components/ListRow';
import { Stack } from '@app/components/Stack';
import { useAppDispatch } from '@app/redux/hooks';

import { deleteRejectedUpload, retryRejectedUpload } from '../rejectedUploads';
import type { RejectedUpload } from '../types';
import { describeUploads, getUploadTitle } from './uploadText';

export function RejectedUploadRow({ upload, reason }: RejectedUpload) {
  const dispatch = useAppDispatch();
  const [deletion, setDeletion] = useState<'idle' | 'confirming' | 'failed'>(
    'idle',
  );
  const description = describeUploads([upload]);

  return (
    <ListRow
      icon="cloud-alert-outline"
      iconTone="violation"
      title={getUploadTitle(upload)}
      subtitle={description}
    >
      <AppText variant="bodyMedium" tone="violation">
        {deletion === 'failed' ? "Couldn't delete this. Try again." : reason}
      </AppText>
      <Stack isHorizontal>
        <ActionButton
          variant="text"
          icon="refresh"
          label="Retry"
          onPress={() => dispatch(retryRejectedUpload(upload.id))}
        />
        <ActionButton
          variant="text"
          icon="delete-outline"
          tone="violation"
          label="Delete"
          onPress={() => setDeletion('confirming')}
        />
      </Stack>
      {deletion === 'confirming' && (
        <ConfirmDialog
          title="Delete without sending?"
          message={description}
          confirmLabel="Delete for good"
          onCancel={() => setDeletion('idle')}
          onConfirm={() =>
            dispatch(deleteRejectedUpload(upload.id)).catch(() =>
              setDeletion('failed'),
            )
          }
        />
      )}
    </ListRow>
  );
}
