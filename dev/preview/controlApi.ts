import axios from 'axios';

import type { FakeTagState } from '../fakes/bluetooth';
import { CONTROL_PROXY_PATH } from '../server/addresses';
import type { InboxEntry, LogEventBody } from '../server/controlContract';

/** The client of `startControlServer`, for the panel and for browser tests. */
export function createControlApi(previewUrl: string) {
  const http = axios.create({
    baseURL: previewUrl + CONTROL_PROXY_PATH,
    proxy: false,
  });
  return {
    /** Newest first. */
    async getInbox(): Promise<InboxEntry[]> {
      return (await http.get<InboxEntry[]>('/inbox')).data;
    },
    async getTags(): Promise<FakeTagState[]> {
      return (await http.get<FakeTagState[]>('/tags')).data;
    },
    /** The names of registered tags, by deviceId. */
    async getTagNames(): Promise<Record<string, string>> {
      return (await http.get<Record<string, string>>('/tag-names')).data;
    },
    /** Powers on `count` unconfigured tags in range. */
    async addTags(count: number): Promise<FakeTagState[]> {
      return (await http.post<FakeTagState[]>('/tags', { count })).data;
    },
    async updateTag(
      deviceId: string,
      changes: Partial<FakeTagState>,
    ): Promise<void> {
      await http.patch(`/tags/${deviceId}`, changes);
    },
    async logEvent(deviceId: string, event: LogEventBody): Promise<void> {
      await http.post(`/tags/${deviceId}/events`, event);
    },
  };
}

export type ControlApi = ReturnType<typeof createControlApi>;
