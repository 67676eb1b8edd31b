import { z } from 'zod';

// React Native implements only a part of `URL`.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?((?:\/[\w.~%-]+)*)\/*$/i;

/** Normalises a typed address, so that one server always has one upload queue. */
export function createServerUrlSchema({
  allowsCleartext,
}: {
  allowsCleartext: boolean;
}) {
  return z
    .string()
    .trim()
    .regex(SERVER_URL_PATTERN, 'Enter an address like haulfinch.company.com')
    .transform(normalizeServerUrl)
    .refine(
      url => allowsCleartext || url.startsWith('https://'),
      'The address must start with https://',
    );
}

function normalizeServerUrl(text: string): string {
  const [, scheme = 'https', host, port = '', path] =
    SERVER_URL_PATTERN.exec(text) ?? [];
  const origin = `${scheme}://${host}${port}`.toLowerCase();
  return `${origin.replace(/^(https:.*):443$/, '$1')}${path}`;
}
