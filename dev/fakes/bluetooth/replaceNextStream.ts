import { vi } from 'vitest';

import type { FakeTag } from './FakeTag';

/** Sends each message as one notification: a string as is, an object as JSON. */
export function replaceNextStream(
  tag: FakeTag,
  messages: Iterable<string | object>,
): void {
  vi.spyOn(tag, 'getNotifications').mockImplementationOnce(function* () {
    for (const message of messages) {
      yield Buffer.from(
        typeof message === 'string' ? message : JSON.stringify(message),
      );
    }
  });
}
