import { createTransport } from 'nodemailer';

import { MINUTE_MS, SECOND_MS } from '@haulfinch/data';

// With the defaults, an unresponsive server would occupy a job worker for 10 min.
const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_TIMEOUT_MS = MINUTE_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
