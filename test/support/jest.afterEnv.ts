import { configure } from '@testing-library/react-native';

import { stopPhones } from './app/startPhone';

configure({ asyncUtilTimeout: 20_000 });

// The runtime updates the store from real sockets and timers, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(stopPhones);
