import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { base64 } from './base64';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: jest.fn(() => '//8='),
  toByteArray: jest.fn(() => Uint8Array.of(0xff, 0xff)),
}));

test('decodes text to bytes', () => {
  const bytes = base64.decode('//8=');

  expect(toByteArray).toHaveBeenCalledWith('//8=');
  expect(bytes).toEqual(Uint8Array.of(0xff, 0xff));
});

test('encodes bytes without the URL-safe option', () => {
  const text = base64.encode(Uint8Array.of(0xff, 0xff));

  expect(fromByteArray).toHaveBeenCalledWith(Uint8Array.of(0xff, 0xff));
  expect(text).toBe('//8=');
});
