import type { Unsubscribe } from '@haulfinch/tag-client';

import type { AppLifecycle } from '@app/services/types';

type ForegroundListener = (isForeground: boolean) => void;

export class FakeLifecycle implements AppLifecycle {
  private isAppInForeground = true;
  private readonly listeners = new Set<ForegroundListener>();

  isForeground(): boolean {
    return this.isAppInForeground;
  }

  onForegroundChange(listener: ForegroundListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isAppInForeground) return;
    this.isAppInForeground = isForeground;
    for (const listener of [...this.listeners]) listener(isForeground);
  }
}
