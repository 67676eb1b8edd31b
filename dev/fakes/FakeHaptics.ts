import type { Haptics } from '@app/services/types';

export class FakeHaptics implements Haptics {
  readonly playedOutcomes: string[] = [];

  playFeedback(outcome: string): void {
    this.playedOutcomes.push(outcome);
  }
}
