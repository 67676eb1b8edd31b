import { useEffect, useState } from 'react';

import type { NotificationContent } from '@app/services/types';

import type { FakeNotifications } from '../fakes/FakeNotifications';
import { NotificationBanner } from './NotificationBanner';

interface Props {
  notifications: FakeNotifications;
}

export function NotificationBanners({ notifications }: Props) {
  const [banners, setBanners] = useState<NotificationContent[]>([]);

  useEffect(
    () =>
      notifications.onChange(displayed => {
        if (displayed && (displayed.isAudible || !displayed.isUpdate)) {
          setBanners(current => [
            displayed,
            ...current.filter(({ id }) => id !== displayed.id),
          ]);
          return;
        }
        const trayIds = new Set(notifications.getTray().map(({ id }) => id));
        setBanners(current => current.filter(({ id }) => trayIds.has(id)));
      }),
    [notifications],
  );

  return banners.map(content => (
    <NotificationBanner
      key={content.id}
      content={content}
      onPress={() => notifications.press(content.id)}
      onDismiss={() => notifications.dismiss(content.id)}
    />
  ));
}
