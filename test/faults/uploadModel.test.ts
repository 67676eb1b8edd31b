import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { installSimulatedTime } from '../support/app/simulatedTime';
import { createUploadModel } from './uploadModel';
import { sequenceArbitrary } from './uploadModelCommands';

const RUN_COUNT = Number(process.env.UPLOAD_MODEL_RUN_COUNT ?? 50);
const SEED = Number(process.env.UPLOAD_MODEL_SEED ?? 1);
const TIMEOUT_MS = 30_000 + RUN_COUNT * 1000;
const START_TIME_MS = Date.UTC(2027, 0, 7, 12);
const IN_RANGE_M = 3;
const OUT_OF_RANGE_M = 500;

installSimulatedTime();

async function checkSequence({
  storageLatencyMs,
  initialNetworkFault,
  commands,
}) {
  vi.setSystemTime(START_TIME_MS);
  const model = createUploadModel(storageLatencyMs);
  try {
    await model.runCommand({ kind: 'setNetwork', fault: initialNetworkFault });
    for (const command of commands) await model.runCommand(command);

    model.setTagDistance(OUT_OF_RANGE_M);
    await model.drainQueues();
    const serverKeys = new Set(model.getServerEventKeys());
    const lostKeys = model
      .getSavedEventKeys()
      .filter(key => !serverKeys.has(key));
    expect(lostKeys, 'events that were reported as saved').toEqual([]);

    model.setTagDistance(IN_RANGE_M);
    await model.readOutEveryTag();
    await model.drainQueues();
    expect(model.getServerEventKeys().sort()).toEqual(
      model.getLoggedEventKeys().sort(),
    );
  } finally {
    model.killPhones();
    vi.clearAllTimers();
  }
}

test(
  'every saved event arrives, and a last read-out leaves each event on the server once',
  { timeout: TIMEOUT_MS },
  async () => {
    // Outside production, redux-persist prints each failed write.
    vi.spyOn(console, 'error').mockImplementation(() => {});

    await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
);
