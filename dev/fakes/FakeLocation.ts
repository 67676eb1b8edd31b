import type { PhonePosition, Position } from '@haulfinch/data';

import type { Location } from '@app/services/types';

import type { FakePermissions } from './FakePermissions';

const PORT_OF_ROTTERDAM: Position = { lat: 51.885, lng: 4.425 };
const ACCURACY_M = 12;

export class FakeLocation implements Location {
  private readonly permissions: FakePermissions;
  private position: Position | null = PORT_OF_ROTTERDAM;

  constructor(permissions: FakePermissions) {
    this.permissions = permissions;
  }

  async isEnabled(): Promise<boolean> {
    return this.position !== null;
  }

  async getCurrentPosition(): Promise<PhonePosition> {
    if (!this.permissions.isGranted('location')) {
      throw new Error('Location permission is not granted');
    }
    if (!this.position) throw new Error('No location provider is available');

    return {
      ...this.position,
      accuracyM: ACCURACY_M,
      recordedAt: new Date().toISOString(),
    };
  }

  /** Null simulates location services that are switched off. */
  setPosition(position: Position | null): void {
    this.position = position;
  }
}
