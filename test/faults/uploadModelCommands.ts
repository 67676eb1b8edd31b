import fc from 'fast-check';

import type { StorageFault } from '../fakes/FaultyPhone';

const index = fc.constantFrom(0, 1);

/** Up to three consecutive faults, after at most `maxCallCount` successful storage calls. */
function generateStorageFaults(maxCallCount: number) {
  const fault = fc.constantFrom<StorageFault>(
    'failure',
    'failure',
    'killBefore',
    'killAfter',
    'none',
  );
  return fc.record({
    // Unbiased, so that every call of a start-up is as likely to be hit.
    skippedCallCount: fc.noBias(fc.nat(maxCallCount)),
    faults: fc.array(fault, { maxLength: 3 }),
  });
}

const readOut = fc.record({
  kind: fc.constant('readOut'),
  phoneIndex: index,
  tagIndex: index,
  // 501 events need two storage rows.
  newEventCount: fc.oneof(
    { weight: 60, arbitrary: fc.nat(4) },
    { weight: 1, arbitrary: fc.constant(501) },
  ),
  value: fc.constantFrom(5, 9.2),
  storage: generateStorageFaults(8),
});

const command = fc.oneof(
  { weight: 3, arbitrary: readOut },
  // A start-up makes about 80 storage calls, and then writes its caches.
  fc.record({
    kind: fc.constant('restart'),
    phoneIndex: index,
    storage: generateStorageFaults(100),
  }),
  fc.record({
    kind: fc.constant('wait'),
    phoneIndex: index,
    durationS: fc.constantFrom(1, 4, 16, 46),
    storage: generateStorageFaults(8),
  }),
  fc.record({ kind: fc.constant('revokeSession'), phoneIndex: index }),
  fc.record({ kind: fc.constant('setNetwork'), fault: generateNetworkFault() }),
);

function generateNetworkFault() {
  return fc.constantFrom(
    null,
    'unreachable',
    'timeout',
    'lostResponse',
    'serverError',
    'captivePortal',
  );
}

export const sequenceArbitrary = fc.record({
  storageLatencyMs: fc.constantFrom(0, 5),
  initialNetworkFault: generateNetworkFault(),
  commands: fc.array(command, { minLength: 1, maxLength: 16, size: 'max' }),
});

type Sequence =
  typeof sequenceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Command = Sequence['commands'][number];
