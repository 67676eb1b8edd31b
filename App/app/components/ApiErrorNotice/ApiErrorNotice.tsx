import { describeApiError, type QueryError } from '@app/api/describeApiError';
import { Notice } from '@app/components/Notice';

export function ApiErrorNotice({ error }: { error: QueryError | undefined }) {
  if (!error) return null;
  const message = describeApiError(error);
  if ('kind' in error && error.kind === 'unreachable') {
    return <Notice tone="warning" icon="cloud-off-outline" message={message} />;
  }
  return <Notice tone="violation" message={message} />;
}
