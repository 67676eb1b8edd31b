import type { AxiosAdapter } from 'axios';

import { type AppRuntime, createAppRuntime } from '@app/createAppRuntime';

import type { FakeTag } from '../../dev/fakes/bluetooth';
import {
  createFakeServices,
  type FakeServices,
  MemoryPersistence,
} from '../../dev/fakes/createFakeServices';
import { nodeTransports } from '../../dev/fakes/nodeTransports';
import type { FakeApiServer } from './FakeApiServer';
import { FakePushService } from './FakePushService';

/** A kill comes just before or just after the storage call takes effect. */
export type StorageFault = 'none' | 'failure' | 'killBefore' | 'killAfter';

interface AppProcess {
  runtime: AppRuntime;
  services: FakeServices;
  status: { isKilled: boolean };
}

/** A phone whose storage calls can fail, or kill the app's process. */
export class FaultyPhone {
  /** Each storage call takes the first entry. They outlast a restart. */
  storageFaults: StorageFault[] = [];
  process: AppProcess;
  private readonly persistence = new MemoryPersistence();

  constructor(
    private readonly api: FakeApiServer,
    private readonly tags: FakeTag[],
    private readonly storageLatencyMs: number,
  ) {
    this.process = this.startProcess();
  }

  /** Nothing is flushed, and no later call reaches storage or the server. */
  kill(): void {
    this.process.status.isKilled = true;
    this.process.runtime.stop();
  }

  restart(): void {
    this.kill();
    this.process = this.startProcess();
  }

  private startProcess(): AppProcess {
    const status = { isKilled: false };

    /** In a killed process, a call neither starts nor returns. */
    async function callWhileAlive<Value>(call: () => Promise<Value>) {
      const suspendIfKilled = () =>
        status.isKilled ? new Promise<void>(() => {}) : Promise.resolve();
      if (status.isKilled) await suspendIfKilled();
      try {
        return await call();
      } finally {
        await suspendIfKilled();
      }
    }

    const callStorage = async <Value>(call: () => Promise<Value>) => {
      if (this.storageLatencyMs > 0) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, this.storageLatencyMs),
        );
      }
      return callWhileAlive(() => {
        const fault = this.storageFaults.shift() ?? 'none';
        status.isKilled = fault === 'killBefore' || fault === 'killAfter';
        if (fault === 'none' || fault === 'killAfter') return call();
        throw new Error('Simulated storage failure');
      });
    };

    const httpAdapter: AxiosAdapter = config =>
      callWhileAlive(() => this.api.httpAdapter(config));
    const services = createFakeServices({
      os: 'android',
      serverUrl: this.api.url,
      getTags: () => this.tags,
      transports: { ...nodeTransports, httpAdapter },
      isInstantLink: true,
      persistence: this.persistence,
    });
    const { storage, keystore } = services;
    const runtime = createAppRuntime(
      {
        ...services,
        storage: {
          getItem: key => callStorage(() => storage.getItem(key)),
          setItem: (key, value) =>
            callStorage(() => storage.setItem(key, value)),
          removeItem: key => callStorage(() => storage.removeItem(key)),
          getAllKeys: () => callStorage(() => storage.getAllKeys()),
        },
        keystore: {
          read: () => callWhileAlive(() => keystore.read()),
          write: secret => callWhileAlive(() => keystore.write(secret)),
          clear: () => callWhileAlive(() => keystore.clear()),
        },
      },
      new FakePushService(),
    );
    return { runtime, services, status };
  }
}
