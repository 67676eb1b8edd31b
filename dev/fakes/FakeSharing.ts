import type { Sharing } from '@app/services/types';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
