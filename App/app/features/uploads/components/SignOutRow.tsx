import { useState } from 'react';

import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { ListRow } from '@app/components/ListRow';
import { signOut } from '@app/features/auth/session';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectUnsentUploads } from '../selectors';

/** Warns first when the user has uploads that have not been sent. */
export function SignOutRow() {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentUploads = useAppSelector(
    state => selectUnsentUploads(state).length > 0,
  );

  return (
    <>
      <ListRow
        icon="logout"
        iconTone="muted"
        title="Sign out"
        accessory={null}
        onPress={() =>
          hasUnsentUploads ? setIsConfirming(true) : dispatch(signOut())
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Some items haven't been sent"
          message="They stay on this phone, and nobody is alerted about them until you sign in here again."
          confirmLabel="Sign out anyway"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => dispatch(signOut())}
        />
      )}
    </>
  );
}
