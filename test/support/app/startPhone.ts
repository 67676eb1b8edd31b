import type { VerifyCodeResponse } from '@haulfinch/data';

import { type AppRuntime, createAppRuntime } from '@app/createAppRuntime';
import type { PushService } from '@app/features/alerts/PushService';
import { selectIsPushConnected } from '@app/features/alerts/slice';
import { selectPendingUploads } from '@app/features/uploads/selectors';
import type { RootState } from '@app/redux/types';

import type { FakeTag } from '../../../dev/fakes/bluetooth';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
  MemoryPersistence,
} from '../../../dev/fakes/createFakeServices';
import { nodeTransports } from '../../../dev/fakes/nodeTransports';
import { waitUntil } from '../waitUntil';

export interface PhoneOptions extends Partial<
  Omit<FakeServicesOptions, 'getTags'>
> {
  serverUrl: string;
  /** Starts signed in with every permission granted. Otherwise it is a first run. */
  session?: VerifyCodeResponse;
  tags?: FakeTag[];
  pushService?: PushService;
  /** Changes the fake device before the app starts. */
  prepareServices?(services: FakeServices): void;
}

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;

const runningRuntimes = new Set<AppRuntime>();

/** Starts the app's runtime, without a screen, on a fake device. */
export async function startPhone(options: PhoneOptions) {
  const { serverUrl, session, tags = [], pushService } = options;
  const { persistence = new MemoryPersistence() } = options;
  const services = createFakeServices({
    os: 'android',
    transports: nodeTransports,
    isInstantLink: true,
    ...options,
    persistence,
    getTags: () => tags,
  });
  if (session) {
    const { token, user } = session;
    await services.keystore.write(JSON.stringify({ serverUrl, token, user }));
    services.permissions.setGranted('bluetooth', true);
    services.permissions.setGranted('location', true);
    services.notifications.setAllowed(true);
  }
  options.prepareServices?.(services);

  const runtime = createAppRuntime(services, pushService);
  runningRuntimes.add(runtime);
  await runtime.ready;
  const { dispatch, getState } = runtime.store;

  return {
    services,
    runtime,
    dispatch,
    getState,
    waitForState: <Value>(
      select: (state: RootState) => Value | false | undefined,
    ) => waitUntil<Value>(() => select(getState())),
    waitForPushConnection: () =>
      waitUntil(() => selectIsPushConnected(getState())),
    waitForUploads: (timeoutMs?: number) =>
      waitUntil(() => selectPendingUploads(getState()).length === 0, timeoutMs),
    /** Stops the app, and returns the options that start it again. */
    stop(): PhoneOptions {
      stopRuntime(runtime);
      return {
        ...options,
        persistence,
        session: undefined,
        prepareServices: undefined,
      };
    },
  };
}

export function stopPhones(): void {
  for (const runtime of runningRuntimes) stopRuntime(runtime);
}

function stopRuntime(runtime: AppRuntime): void {
  runtime.stop();
  runningRuntimes.delete(runtime);
}
