import { containsSeq } from '@haulfinch/data';

import type { FakeTag } from '../../dev/fakes/bluetooth';
import { FaultyPhone, type StorageFault } from '../fakes/FaultyPhone';
import { NETWORK_FAULTS } from '../fakes/networkFaults';
import { createFakeScenario } from '../support/app/createFakeScenario';
import { advanceSeconds } from '../support/app/simulatedTime';
import type { Command } from './uploadModelCommands';
import { createDriver } from './uploadModelDriver';

/** The request timeout plus the longest backoff, with a margin. */
const MAX_DRAIN_DURATION_S = 660;
const DRAIN_STEP_S = 15;

/** Two phones, two tags and one server, and the events reported as saved. */
export function createUploadModel(storageLatencyMs: number) {
  const { api, registerTag, addFakeTag } = createFakeScenario();
  const registeredTag = registerTag('Vaccines').fakeTag;
  const unregisteredTag = addFakeTag({
    configuration: registeredTag.state.configuration,
  });
  const tags = [registeredTag, unregisteredTag] as const;
  const addDriver = () =>
    createDriver(api, new FaultyPhone(api, [...tags], storageLatencyMs));
  const drivers = [addDriver(), addDriver()] as const;
  const savedEventKeys = new Set<string>();

  async function readOut(driver: (typeof drivers)[number], fakeTag: FakeTag) {
    const result = await driver.readOut(fakeTag);
    if (!result) return;
    // An incomplete read-out reports the events that were "saved so far".
    const storedSeqRanges = driver.getTag(fakeTag)?.storedSeqRanges ?? [];
    for (const { seq, value } of fakeTag.state.events) {
      if (!result.failure || containsSeq(storedSeqRanges, seq)) {
        savedEventKeys.add(getEventKey(fakeTag.state.deviceId, seq, value));
      }
    }
  }

  async function runCommand(command: Command) {
    if (command.kind === 'setNetwork') {
      api.interceptor = command.fault && NETWORK_FAULTS[command.fault];
      return;
    }
    const driver = drivers[command.phoneIndex];
    await driver.openApp();
    if (command.kind === 'revokeSession') return driver.revokeSession();

    const { skippedCallCount, faults } = command.storage;
    driver.phone.storageFaults = [
      ...Array<StorageFault>(skippedCallCount).fill('none'),
      ...faults,
    ];
    if (command.kind === 'wait') return advanceSeconds(command.durationS);
    if (command.kind === 'restart') {
      driver.phone.restart();
      return driver.openApp();
    }
    const fakeTag = tags[command.tagIndex];
    for (let count = 0; count < command.newEventCount; count += 1) {
      fakeTag.logEvent({ sensor: 'tempC', value: command.value });
    }
    await readOut(driver, fakeTag);
  }

  function isDrained() {
    return drivers.every(({ getState }) => {
      const { isRestored, pendingUploads } = getState().uploads;
      return isRestored && pendingUploads.length === 0;
    });
  }

  /** Ends every fault, and waits in the background for the retry timers. */
  async function drainQueues() {
    api.interceptor = null;
    for (const { phone } of drivers) phone.storageFaults = [];
    for (
      let elapsedS = 0;
      elapsedS < MAX_DRAIN_DURATION_S;
      elapsedS += DRAIN_STEP_S
    ) {
      for (const { phone, openApp } of drivers) {
        await openApp();
        phone.process.services.lifecycle.setForeground(false);
      }
      if (isDrained()) return;
      await advanceSeconds(DRAIN_STEP_S);
    }
  }

  return {
    runCommand,
    drainQueues,
    setTagDistance: (distanceM: number) =>
      tags.forEach(tag => tag.update({ distanceM })),
    async readOutEveryTag() {
      const [driver] = drivers;
      driver.phone.process.services.lifecycle.setForeground(true);
      // A revoked session would end in the middle of the read-out.
      await driver.signIn();
      for (const fakeTag of tags) await readOut(driver, fakeTag);
    },
    getSavedEventKeys: () => [...savedEventKeys],
    getLoggedEventKeys: () =>
      tags.flatMap(({ state }) =>
        state.events.map(({ seq, value }) =>
          getEventKey(state.deviceId, seq, value),
        ),
      ),
    getServerEventKeys: () =>
      [...api.organisation.tags.values()].flatMap(({ id, deviceId }) =>
        api.organisation
          .listEvents(id)
          .map(({ tagSeq, value }) => getEventKey(deviceId, tagSeq, value)),
      ),
    killPhones: () => drivers.forEach(({ phone }) => phone.kill()),
  };
}

function getEventKey(deviceId: string, seq: number, value: number): string {
  return `${deviceId}/${seq}: ${value.toFixed(1)}`;
}
