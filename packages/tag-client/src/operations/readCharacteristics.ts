import type { TagConfiguration } from '@haulfinch/data';

import type { Connection } from '../connection/Connection';
import { decodeConfiguration, decodeInfo } from '../payloads/characteristics';
import { CONFIG_UUID, INFO_UUID } from '../protocol';
import type { TagInfo } from '../types';

export async function readInfo(connection: Connection): Promise<TagInfo> {
  return decodeInfo(await connection.readCharacteristic(INFO_UUID));
}

export async function readConfiguration(
  connection: Connection,
): Promise<TagConfiguration | null> {
  return decodeConfiguration(await connection.readCharacteristic(CONFIG_UUID));
}
