import type { Tag } from '../schemas/tag';
import type { User } from '../schemas/user';

/** Only managers can open a removed tag and its history. */
export function canReadTag({ role }: User, { removedAt }: Tag): boolean {
  return removedAt === null || role === 'manager';
}
