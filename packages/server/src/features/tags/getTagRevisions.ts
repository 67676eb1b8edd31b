import { createHash } from 'node:crypto';

import type { TagRevisions } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** Reads one snapshot, so unlike a time cursor it cannot skip a late commit. */
export async function getTagRevisions(
  database: Queryable,
  orgId: string,
  cachedDigest: string | undefined,
): Promise<TagRevisions> {
  const rows = await database
    .selectFrom('tags')
    .select(['id', 'revision'])
    .where('orgId', '=', orgId)
    .where('removedAt', 'is', null)
    .orderBy('id')
    .execute();
  const revisions = Object.fromEntries(rows.map(row => [row.id, row.revision]));
  const digest = createHash('sha256')
    .update(JSON.stringify(revisions))
    .digest('hex');
  return { digest, revisions: digest === cachedDigest ? null : revisions };
}
