import { Badge } from '@app/components/Badge';
import { Stack } from '@app/components/Stack';
import { useAppSelector } from '@app/redux/hooks';

import { selectUnsentUploads } from '../selectors';

/** Renders nothing once the server has the upload. */
export function NotSentBadge({ uploadId }: { uploadId: string | undefined }) {
  const isUnsent = useAppSelector(
    state =>
      uploadId !== undefined &&
      selectUnsentUploads(state).some(({ id }) => id === uploadId),
  );
  if (!isUnsent) return null;
  return (
    <Stack isHorizontal>
      <Badge tone="muted" label="Not sent yet" />
    </Stack>
  );
}
