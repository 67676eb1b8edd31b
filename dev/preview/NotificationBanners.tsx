import { useSyncExternalStore } from 'react';

import type { FakeNotifications } from '../fakes/FakeNotifications';

interface Props {
  notifications: FakeNotifications;
}

export function NotificationBanners({ notifications }: Props) {
  const tray = useSyncExternalStore(
    listener => notifications.onChange(listener),
    () => notifications.getTray(),
  );

  return tray.map(({ id, title, body }) => (
    <button key={id} type="button" onClick={() => notifications.dismiss(id)}>
      <small>Haulfinch · tap to dismiss</small>
      <strong>{title}</strong>
      <span>{body}</span>
    </button>
  ));
}
