import type { Base64Codec } from '@haulfinch/tag-client';

export const fakeBase64: Base64Codec = {
  decode: base64 =>
    Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
  encode: bytes =>
    btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join('')),
};
