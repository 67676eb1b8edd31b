import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { Base64Codec } from '@haulfinch/tag-client';

export const base64: Base64Codec = {
  decode: text => toByteArray(text),
  encode: bytes => fromByteArray(bytes),
};
