import { useEffect, useState } from 'react';

import type { NotificationContent } from '@app/services/types';

const BANNER_DURATION_MS = 8000;

interface Props {
  content: NotificationContent;
  onPress: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({ content, onPress, onDismiss }: Props) {
  const [expiredContent, setExpiredContent] = useState<NotificationContent>();

  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredContent(content),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  if (content === expiredContent) return null;
  return (
    <div className="banner">
      <button type="button" className="content" onClick={onPress}>
        <small>Haulfinch · now</small>
        <strong>{content.title}</strong>
        <span>{content.body}</span>
      </button>
      <button
        type="button"
        className="dismiss"
        aria-label="Dismiss"
        onClick={onDismiss}
      >
        ×
      </button>
    </div>
  );
}
