import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

import { LOOPBACK_HOST } from './addresses';
import { getListeningPort } from './getListeningPort';

const MAX_MESSAGE_COUNT = 1000;
const MAX_MESSAGE_BYTES = 256 * 1024;
const CLOSE_TIMEOUT_MS = 100;

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  url: string;
  /** The latest messages, oldest first, one per recipient. */
  getMessages(): InboxMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps its messages in memory. */
export async function startSmtpInbox({ port = 0 } = {}): Promise<SmtpInbox> {
  let messages: InboxMessage[] = [];

  async function storeMessage(
    stream: SMTPServerDataStream,
    recipients: string[],
  ) {
    const { subject = '', text = '' } = await simpleParser(
      await readMessage(stream),
    );
    const received = recipients.map(to => ({ to, subject, text }));
    messages = [...messages, ...received].slice(-MAX_MESSAGE_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      storeMessage(stream, recipients).then(() => callback(), callback);
    },
  });
  // A client's connection reset is emitted here. `once` reports listen errors.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${getListeningPort(listener)}`,
    getMessages: () => [...messages],
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

async function readMessage(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount <= MAX_MESSAGE_BYTES) chunks.push(chunk);
  }
  if (byteCount > MAX_MESSAGE_BYTES) {
    throw new Error(
      `Message must be at most ${MAX_MESSAGE_BYTES} bytes, received ${byteCount}`,
    );
  }
  return Buffer.concat(chunks);
}
