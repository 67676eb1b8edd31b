import {
  COMPANY_ID,
  UNCONFIGURED_FLAG,
  VIOLATION_FLAG,
} from '@haulfinch/tag-client';

import type { FakeTagState } from './FakeTagState';

const textEncoder = new TextEncoder();

export function encodeJson(value: unknown): Uint8Array {
  return textEncoder.encode(JSON.stringify(value));
}

/** Every payload that a phone writes is ASCII. */
export function decodeJson(bytes: Uint8Array): unknown {
  return JSON.parse(String.fromCharCode(...bytes));
}

export function encodeManufacturerData(state: FakeTagState): Uint8Array {
  const hexPairs = state.deviceId.match(/../g) ?? [];
  return Uint8Array.of(
    COMPANY_ID & 0xff,
    COMPANY_ID >> 8,
    ...hexPairs.map(pair => parseInt(pair, 16)),
    state.modelCode,
    state.batteryPct,
    (state.hasViolation ? VIOLATION_FLAG : 0) |
      (state.configuration ? 0 : UNCONFIGURED_FLAG),
  );
}

/** Yields the notifications of the whole log and its end marker. */
export function* encodeEventStream(
  { events, framing }: FakeTagState,
  payloadLength: number,
): Generator<Uint8Array> {
  const messages = [...events, { end: true }].map(message =>
    JSON.stringify(message),
  );
  const frames = framing === 'packed' ? [messages.join('')] : messages;
  for (const frame of frames) {
    yield* splitFrame(textEncoder.encode(frame), framing, payloadLength);
  }
}

/** Yields the notifications that carry `bytes`. */
export function* splitFrame(
  bytes: Uint8Array,
  framing: FakeTagState['framing'],
  payloadLength: number,
): Generator<Uint8Array> {
  const sentLength = framing === 'truncated' ? payloadLength : bytes.length;
  for (let offset = 0; offset < sentLength; offset += payloadLength) {
    yield bytes.subarray(offset, offset + payloadLength);
  }
}
