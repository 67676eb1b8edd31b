import { checkMultiple, requestMultiple } from 'react-native-permissions';

import type { Permissions } from '@app/services/types';

export const permissions: Permissions = {
  async check(names) {
    const statuses = await checkMultiple(names);
    return names.map(name => statuses[name]);
  },

  async request(names) {
    const statuses = await requestMultiple(names);
    return names.map(name => statuses[name]);
  },
};
