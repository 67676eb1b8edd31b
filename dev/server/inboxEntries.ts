import { SIGN_IN_CODE_LENGTH } from '@haulfinch/data';

import type { InboxEntry } from './controlContract';
import type { SmtpInbox } from './SmtpInbox';

const SIGN_IN_CODE_PATTERN = new RegExp(
  `sign-in code is (\\d{${SIGN_IN_CODE_LENGTH}})`,
);

/** Oldest first. */
export function getInboxEntries(inbox: SmtpInbox): InboxEntry[] {
  return inbox.getMessages().map(({ to, subject, text }, index) => ({
    index,
    recipient: to,
    subject,
    text,
    signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[1] ?? null,
  }));
}
