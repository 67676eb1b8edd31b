import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '@app/services/types';

export function createKeepAwake(): KeepAwake {
  // The native flag is a boolean, so overlapping locks are counted here.
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount++;
      activateKeepAwake();
      return () => {
        lockCount--;
        if (lockCount === 0) deactivateKeepAwake();
      };
    },
  };
}
