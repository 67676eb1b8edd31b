import type { ImagePicker, PickResult } from '@app/services/photoServices';

export class FakeImagePicker implements ImagePicker {
  private getResult = async (): Promise<PickResult> => ({
    status: 'cancelled',
  });

  /** Sets what the user does in the camera and the gallery. The default cancels. */
  setUserAction(getResult: () => Promise<PickResult>): void {
    this.getResult = getResult;
  }

  pickImage(): Promise<PickResult> {
    return this.getResult();
  }

  async releaseImage(): Promise<void> {
    // A data URI has no file to delete.
  }
}
