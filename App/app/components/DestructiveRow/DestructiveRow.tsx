import { useState } from 'react';

import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { ListRow } from '@app/components/ListRow';

interface Props {
  /** "Remove tag". The dialog asks it as a question. */
  title: string;
  warning: string;
  confirmLabel: string;
  onConfirm(): void;
}

export function DestructiveRow({
  title,
  warning,
  confirmLabel,
  onConfirm,
}: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-outline"
        iconTone="violation"
        title={title}
        titleTone="violation"
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${title}?`}
          message={warning}
          confirmLabel={confirmLabel}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
