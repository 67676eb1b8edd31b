import { Badge } from '@app/components/Badge';
import { Stack } from '@app/components/Stack';
import { useAppSelector } from '@app/redux/hooks';

import { selectPendingUploads, selectRejectedUploads } from '../selectors';

/** Renders nothing once the server has the upload. */
export function NotSentBadge({ uploadId }: { uploadId: string | undefined }) {
  const isUnsent = useAppSelector(
    state =>
      uploadId !== undefined &&
      (selectPendingUploads(state).some(({ id }) => id === uploadId) ||
        selectRejectedUploads(state).some(
          ({ upload }) => upload.id === uploadId,
        )),
  );
  if (!isUnsent) return null;
  return (
    <Stack isHorizontal>
      <Badge tone="muted" label="Not sent yet" />
    </Stack>
  );
}
