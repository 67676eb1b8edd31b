import type { Permission, PermissionStatus } from 'react-native-permissions';

import type { Permissions } from '@app/services/types';

/** Reports Bluetooth as granted, and passes other permissions to the system. */
export function grantBluetooth(system: Permissions): Permissions {
  return {
    check: permissions =>
      getStatuses(permissions, others => system.check(others)),
    request: permissions =>
      getStatuses(permissions, others => system.request(others)),
  };
}

async function getStatuses(
  permissions: Permission[],
  querySystem: Permissions['check'],
): Promise<PermissionStatus[]> {
  const others = permissions.filter(name => !name.includes('BLUETOOTH'));
  const statuses = await querySystem(others);
  const statusByName = new Map(
    others.map((name, index) => [name, statuses[index]]),
  );
  return permissions.map(name => statusByName.get(name) ?? 'granted');
}
