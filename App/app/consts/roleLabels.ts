import type { Role } from '@haulfinch/data';

export const ROLE_LABELS: Record<Role, string> = {
  driver: 'Driver',
  manager: 'Manager',
};
