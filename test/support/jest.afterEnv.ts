import { configure } from '@testing-library/react-native';

import { stopPhones } from './app/startPhone';

configure({ asyncUtilTimeout: 20_000 });

// The runtime updates the store from real sockets and timers, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(stopPhones);

// redux-persist, RTK Query and React Navigation leave timers of up to 1 s, and
// Jest kills a worker that has not exited 0.5 s after its last file.
const { clearTimeout: clearTimer } = globalThis;
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...parameters) => {
    const timer = startTimer(...parameters);
    timers.push(timer);
    return timer;
  };
}
afterAll(() => timers.forEach(timer => clearTimer(timer)));
