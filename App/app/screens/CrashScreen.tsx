import type { FallbackProps } from 'react-error-boundary';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { IntroLayout } from '@app/components/IntroLayout';

/** Uses neither the store nor navigation, since either can be the cause. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <IntroLayout
      title="Something went wrong"
      message="Restart to carry on. If this keeps happening, close Haulfinch and open it again."
      footer={
        <ActionButton label="Restart" onPress={() => resetErrorBoundary()} />
      }
    >
      <EmptyState
        icon="check-circle"
        tone="ok"
        title="Your saved readings are safe"
        message="Anything not sent yet stays on this phone and is sent when there is a connection."
      />
    </IntroLayout>
  );
}
