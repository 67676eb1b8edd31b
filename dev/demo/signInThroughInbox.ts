import axios, { type AxiosInstance } from 'axios';
import { backOff } from 'exponential-backoff';

import type { User, VerifyCodeResponse } from '@haulfinch/data';

import { getInboxEntries } from '../server/inboxEntries';
import type { SmtpInbox } from '../server/SmtpInbox';

const FIRST_POLL_DELAY_MS = 25;

export async function signInThroughInbox(
  apiUrl: string,
  inbox: SmtpInbox,
  email: string,
): Promise<{ api: AxiosInstance; user: User }> {
  const api = axios.create({ baseURL: apiUrl, proxy: false });
  const previousMessageCount = inbox.getMessages().length;
  async function readCode() {
    const entry = getInboxEntries(inbox)
      .slice(previousMessageCount)
      .find(({ recipient, signInCode }) => recipient === email && signInCode);
    if (!entry) throw new Error(`no sign-in code has arrived for ${email}`);
    return entry.signInCode;
  }

  await api.post('/auth/code', { email });
  // The server answers before it has sent the e-mail.
  const code = await backOff(readCode, { startingDelay: FIRST_POLL_DELAY_MS });
  const response = await api.post<VerifyCodeResponse>('/auth/verify', {
    email,
    code,
  });
  const { token, user } = response.data;
  api.defaults.headers.common.Authorization = `Bearer ${token}`;
  return { api, user };
}
