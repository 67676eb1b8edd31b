import type { LocationFix, PhonePosition, User } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** Returns the fixes that were not already stored. Their tags must be locked. */
export async function insertFixes(
  transaction: Queryable,
  user: User,
  fixes: readonly Omit<LocationFix, 'reportedBy'>[],
): Promise<PhonePosition[]> {
  if (fixes.length === 0) return [];
  return transaction
    .insertInto('fixes')
    .values(
      fixes.map(fix => ({ ...fix, orgId: user.orgId, reportedBy: user.id })),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning(['lat', 'lng', 'accuracyM', 'recordedAt'])
    .execute();
}
