import { fakeBase64 } from '../bluetooth';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

export function encodeDataUri(bytes: Uint8Array): string {
  return JPEG_URI_PREFIX + fakeBase64.encode(bytes);
}

export function decodeDataUri(uri: string) {
  return Uint8Array.from(fakeBase64.decode(uri.slice(JPEG_URI_PREFIX.length)));
}
