import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import { createKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('keeps the screen on until the lock is released', () => {
  const releaseLock = createKeepAwake().acquireLock();

  releaseLock();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('keeps the screen on while another lock is held', () => {
  const keepAwake = createKeepAwake();
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseFirstLock();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
