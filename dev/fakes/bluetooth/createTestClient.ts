import {
  createTagClient,
  type OperatingSystem,
  type OperationProgress,
} from '@haulfinch/tag-client';

import { fakeBase64 } from './fakeBase64';
import { FakeBleCentral } from './FakeBleCentral';
import { FakeReadOutSink } from './FakeReadOutSink';
import { FakeTag } from './FakeTag';
import type { FakeTagEvent, FakeTagState } from './FakeTagState';

export const DEVICE_ID = 'A1B2C3D4E5F6';

export const silentLogger = { debug() {}, info() {}, warn() {}, error() {} };

/** A tag client on a fake radio with one tag, and an operation's arguments. */
export function createTestClient(
  os: OperatingSystem,
  tagState: Partial<FakeTagState> = {},
  { isInstant = false } = {},
) {
  const tag = new FakeTag({ deviceId: DEVICE_ID, ...tagState });
  const central = new FakeBleCentral({ os, getTags: () => [tag], isInstant });
  const client = createTagClient({
    createBleCentral: () => central,
    base64: fakeBase64,
    os,
    logger: silentLogger,
  });
  const controller = new AbortController();
  const progressReports: OperationProgress[] = [];
  const options = {
    signal: controller.signal,
    onProgress: (progress: OperationProgress) => progressReports.push(progress),
  };
  const sink = new FakeReadOutSink();
  return { tag, central, client, sink, controller, options, progressReports };
}

/** Temperature events from `seq` 1, one minute apart. */
export function buildEvents(
  eventCount: number,
  firstTs = 1_718_000_000,
): FakeTagEvent[] {
  return Array.from({ length: eventCount }, (_, index) => ({
    seq: index + 1,
    sensor: 'tempC',
    value: 5.5,
    ts: firstTs + index * 60,
  }));
}
