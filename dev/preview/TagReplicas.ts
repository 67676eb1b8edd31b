import type { Unsubscribe } from '@haulfinch/tag-client';

import { FakeTag, type FakeTagState } from '../fakes/bluetooth';
import { CONTROL_PROXY_PATH } from '../server/addresses';
import type { ControlApi } from './controlApi';

/** This tab's copies of the fake tags that the development process owns. */
export class TagReplicas {
  private readonly tags = new Map<string, FakeTag>();
  private readonly listeners = new Set<() => void>();
  private readonly controlApi: ControlApi;
  private states: FakeTagState[] = [];

  constructor(controlApi: ControlApi) {
    this.controlApi = controlApi;
    // No reconnect: Vite reloads the page when the process has restarted.
    const socket = new WebSocket(`${CONTROL_PROXY_PATH}/tags/changes`);
    socket.addEventListener('message', ({ data }: MessageEvent<string>) =>
      this.applyStates(JSON.parse(data) as FakeTagState[]),
    );
  }

  readonly getTags = (): FakeTag[] => [...this.tags.values()];

  /** The array's identity changes only when a tag does. */
  readonly getStates = (): FakeTagState[] => this.states;

  readonly onChange = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private applyStates(changedStates: FakeTagState[]): void {
    for (const state of changedStates) {
      const tag = this.tags.get(state.deviceId);
      if (tag) {
        tag.update(state);
      } else {
        this.addReplica(state);
      }
    }
    this.states = this.getTags().map(tag => tag.state);
    for (const listener of this.listeners) listener();
  }

  private addReplica(state: FakeTagState): void {
    const tag = new FakeTag(state);
    tag.onWrite(
      changes => void this.controlApi.updateTag(state.deviceId, changes),
    );
    this.tags.set(state.deviceId, tag);
  }
}
