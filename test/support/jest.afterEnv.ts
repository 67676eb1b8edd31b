import { configure } from '@testing-library/react-native';

import { stopPhones } from './app/startPhone';

configure({ asyncUtilTimeout: 20_000 });

// The runtime updates the store from real sockets and timers, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(stopPhones);

// redux-persist cannot cancel its write interval. The upload index's lasts 1 s,
// and Jest kills a worker that has not exited 0.5 s after its last file.
const { setInterval: setRealInterval, clearInterval: clearRealInterval } =
  globalThis;
const intervalTimers = [];
globalThis.setInterval = (...parameters) => {
  const timer = setRealInterval(...parameters);
  intervalTimers.push(timer);
  return timer;
};
afterAll(() => intervalTimers.forEach(timer => clearRealInterval(timer)));
