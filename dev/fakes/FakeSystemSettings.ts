import type { SettingsPage, SystemSettings } from '@app/services/types';

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: SettingsPage[] = [];

  async openPage(page: SettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}
