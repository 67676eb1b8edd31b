import { v7 as createUuid } from 'uuid';
import { vi } from 'vitest';

import { startSession } from '@app/features/auth/session';
import {
  selectIsSessionRestored,
  selectSession,
} from '@app/features/auth/slice';
import { readOutTag } from '@app/features/read-out/readOutTag';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import {
  enqueueUpload,
  toUploadTarget,
} from '@app/features/uploads/enqueueUpload';
import type { AppThunk } from '@app/redux/types';

import type { FakeTag } from '../../dev/fakes/bluetooth';
import type { FakeApiServer } from '../fakes/FakeApiServer';
import type { FaultyPhone } from '../fakes/FaultyPhone';
import { buildCreateTagBody } from '../support/app/createFakeScenario';

/** A driver's actions on a phone whose process can be killed in any of them. */
export function createDriver(api: FakeApiServer, phone: FaultyPhone) {
  let session = api.createSession('driver');
  const getState = () => phone.process.runtime.store.getState();
  const getTag = ({ state }: FakeTag) =>
    selectTagsByDeviceId(getState()).get(state.deviceId);

  async function advanceUntilDoneOrKilled(isDone: () => boolean) {
    await vi.advanceTimersByTimeAsync(0);
    while (!isDone() && !phone.process.status.isKilled) {
      await vi.advanceTimersToNextTimerAsync();
    }
  }

  /** Resolves to undefined if the thunk rejects or the process is killed first. */
  async function runThunk<Value>(thunk: AppThunk<Promise<Value>>) {
    const results: PromiseSettledResult<Value>[] = [];
    void Promise.allSettled([phone.process.runtime.store.dispatch(thunk)]).then(
      ([result]) => results.push(result),
    );
    await advanceUntilDoneOrKilled(() => results.length > 0);
    return results[0]?.status === 'fulfilled' ? results[0].value : undefined;
  }

  async function signIn() {
    session = api.createUserSession(session.user);
    await runThunk(startSession({ ...session, serverUrl: api.url }));
  }

  /** Starts a killed app, and signs in if the app asks for it. */
  async function openApp() {
    do {
      if (phone.process.status.isKilled) phone.restart();
      await advanceUntilDoneOrKilled(() => selectIsSessionRestored(getState()));
      if (selectIsSessionRestored(getState()) && !selectSession(getState())) {
        await signIn();
      }
    } while (phone.process.status.isKilled);
  }

  /** Registers a tag that the phone does not know, as an offline set-up does. */
  async function readOut(fakeTag: FakeTag) {
    if (!getTag(fakeTag)) {
      const body = {
        ...buildCreateTagBody('Pallet', fakeTag),
        id: createUuid(),
      };
      await runThunk(
        enqueueUpload({
          kind: 'registration',
          tag: toUploadTarget(body),
          body,
        }),
      );
    }
    const tag = getTag(fakeTag);
    return tag && runThunk(readOutTag(tag));
  }

  return {
    phone,
    getState,
    getTag,
    signIn,
    openApp,
    readOut,
    revokeSession: () => api.revokeSession(session.token),
  };
}
