import { scrubText } from '@app/logger/scrubText';
import type { CrashReports } from '@app/services/types';

export class FakeCrashReports implements CrashReports {
  readonly messages: string[] = [];

  reportError(error: unknown): void {
    this.messages.push(scrubText(String(error)));
  }
}
