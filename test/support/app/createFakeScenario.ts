import { v7 as createUuid } from 'uuid';

import { createTag } from '@haulfinch/data';

import { FakeTag, type FakeTagState } from '../../../dev/fakes/bluetooth';
import { nodeTransports } from '../../../dev/fakes/nodeTransports';
import { FakeApiServer } from '../../fakes/FakeApiServer';
import { FakePushService } from '../../fakes/FakePushService';
import { buildConfiguration } from '../builders';
import type { PhoneOptions } from './startPhone';

/** An organisation on the in-memory API, and the tags around its phones. */
export function createFakeScenario() {
  const api = new FakeApiServer();
  const driver = api.createSession('driver');
  const manager = api.createSession('manager');
  const pushService = new FakePushService();
  const tags: FakeTag[] = [];

  /** Powers on a tag in range. Ids count up from A4C138000001. */
  function addFakeTag(state: Partial<FakeTagState> = {}) {
    const deviceId = `A4C138${String(tags.length + 1).padStart(6, '0')}`;
    const fakeTag = new FakeTag({ deviceId, ...state });
    tags.push(fakeTag);
    return fakeTag;
  }

  /** Powers on a registered tag with tempC thresholds 2…8. */
  function registerTag(name: string, state: Partial<FakeTagState> = {}) {
    const configuration = buildConfiguration();
    const fakeTag = addFakeTag({ configuration, ...state });
    const body = { ...buildCreateTagBody(name, fakeTag), id: createUuid() };
    const tag = createTag(body, manager.user, Date.now());
    return { tag: api.organisation.saveTag(tag), fakeTag };
  }

  /** The options of a signed-in driver's phone. */
  const phoneOptions: PhoneOptions = {
    serverUrl: api.url,
    transports: { ...nodeTransports, httpAdapter: api.httpAdapter },
    session: driver,
    pushService,
    tags,
  };

  return {
    api,
    driver,
    manager,
    pushService,
    phoneOptions,
    addFakeTag,
    registerTag,
  };
}

export function buildCreateTagBody(name: string, { state }: FakeTag) {
  const { deviceId, firmware, batteryPct, operatingHours } = state;
  const info = { model: 'T-100', firmware, operatingHours };
  return { ...buildConfiguration(), ...info, name, deviceId, batteryPct };
}
