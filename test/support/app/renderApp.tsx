import { Platform } from 'react-native';

import { render } from '@testing-library/react-native';

import { App } from '@app/App';

import { fakeViews } from '../../../dev/fakes/fakeViews';
import { type PhoneOptions, startPhone } from './startPhone';

/** Starts the whole app on a fake device of the platform under test. */
export async function renderApp(options: PhoneOptions) {
  const phone = await startPhone({
    os: Platform.OS,
    views: fakeViews,
    ...options,
  });
  const { unmount } = render(<App runtime={phone.runtime} />);
  return {
    ...phone,
    async restart(overrides: Partial<PhoneOptions> = {}) {
      unmount();
      await phone.runtime.flushState();
      return renderApp({ ...phone.stop(), ...overrides });
    },
  };
}
