import { isSameConfiguration, type TagConfiguration } from '@haulfinch/data';

import type { Operation } from '../connection/Operation';
import {
  encodePayload,
  validateConfiguration,
} from '../payloads/characteristics';
import { CONFIG_UUID } from '../protocol';
import { isTagLost, TagError } from '../TagError';
import type { ReadOutSink, TagInfo } from '../types';
import { readConfiguration, readInfo } from './readCharacteristics';
import { readOut } from './readOut';

const MAX_WRITE_COUNT = 3;

export async function applyConfiguration(
  operation: Operation,
  requestedConfiguration: TagConfiguration,
  sink: ReadOutSink | null,
): Promise<TagInfo> {
  const configuration = validateConfiguration(requestedConfiguration);
  const payload = encodePayload(configuration);
  const info = sink
    ? await readOut(operation, sink)
    : await operation.runStep(readInfo);

  for (let writeCount = 1; writeCount <= MAX_WRITE_COUNT; writeCount++) {
    const { isAcknowledged } = await writeConfiguration(operation, payload);
    const readBack = await operation.runStep(connection => {
      operation.reportProgress({ step: 'confirming' });
      return readConfiguration(connection);
    });
    if (readBack && isSameConfiguration(configuration, readBack)) return info;
    if (isAcknowledged) {
      throw new TagError(
        'configurationMismatch',
        `Config reads back as ${JSON.stringify(readBack)}`,
      );
    }
  }
  throw new TagError(
    'tagLost',
    `the Config write failed ${MAX_WRITE_COUNT} times`,
  );
}

/**
 * An unacknowledged write may still have reached the tag. Only the read-back
 * confirms it, so neither a lost link nor a cancellation may skip it.
 */
function writeConfiguration(operation: Operation, payload: Uint8Array) {
  return operation.runStep(async connection => {
    operation.disableCancellation();
    operation.reportProgress({ step: 'writing' });
    try {
      await connection.writeCharacteristic(CONFIG_UUID, payload);
      return { isAcknowledged: true };
    } catch (error) {
      if (!isTagLost(error)) throw error;
      await operation.closeConnection();
      return { isAcknowledged: false };
    }
  });
}
