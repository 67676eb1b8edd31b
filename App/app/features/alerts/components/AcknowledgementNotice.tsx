import type { Incident } from '@haulfinch/data';

import { Notice } from '@app/components/Notice';
import { formatDateTime } from '@app/utils/timeText';

export function AcknowledgementNotice({ incident }: { incident: Incident }) {
  const { isOpen, acknowledgement } = incident;
  if (!acknowledgement) {
    return (
      <Notice
        tone="warning"
        icon="bell-ring"
        message="No manager has acknowledged this yet"
      />
    );
  }

  const { acknowledgedByEmail, acknowledgedAt, note } = acknowledgement;
  const lines = [
    acknowledgedByEmail,
    formatDateTime(acknowledgedAt),
    note && `“${note}”`,
  ];
  return (
    <Notice
      tone={isOpen ? 'warning' : 'primary'}
      icon={isOpen ? 'bell-ring' : 'account-check'}
      message={isOpen ? 'Worse since it was acknowledged' : 'Acknowledged'}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}
