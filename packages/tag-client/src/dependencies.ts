import type { BleCentral } from './BleCentral';
import type { Base64Codec, OperatingSystem } from './types';

interface Logger {
  debug(message: string): void;
  info(message: string): void;
  warn(message: string): void;
}

export interface TagClientOptions {
  /** Called once, on first use: on iOS it raises the permission prompt. */
  createBleCentral(): BleCentral;
  base64: Base64Codec;
  os: OperatingSystem;
  logger: Logger;
}

export interface Dependencies extends Omit<
  TagClientOptions,
  'createBleCentral'
> {
  getCentral(): BleCentral;
}
