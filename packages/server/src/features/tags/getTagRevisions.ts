import { sql } from 'kysely';

import type { TagRevisions } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** The sum of each id's 64-bit hash, seeded with its revision, needs no sort. */
const DIGEST = sql<string>`coalesce(sum(uuid_hash_extended(id, revision)), 0)::text`;

const REVISIONS_BY_ID = sql<
  TagRevisions['revisions']
>`coalesce(json_object_agg(id, revision), '{}')`;

/** Reads one snapshot, so unlike a time cursor it cannot skip a late commit. */
export async function getTagRevisions(
  database: Queryable,
  orgId: string,
  cachedDigest: string | undefined,
): Promise<TagRevisions> {
  const digestQuery = database
    .selectFrom('tags')
    .select(DIGEST.as('digest'))
    .where('orgId', '=', orgId)
    .where('removedAt', 'is', null);
  const { digest } = await digestQuery.executeTakeFirstOrThrow();
  if (digest === cachedDigest) return { digest, revisions: null };

  return digestQuery
    .select(REVISIONS_BY_ID.as('revisions'))
    .executeTakeFirstOrThrow();
}
