import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The first rows in hash order are a uniform sample of a tag's positions.
    CREATE INDEX ON fixes (tag_id, uuid_hash(id), recorded_at);
    CREATE INDEX ON events (tag_id, uuid_hash(id), occurred_at)
      WHERE lat IS NOT NULL;

    -- Holds every column that ranks the violation pins.
    CREATE INDEX ON events (tag_id, lat, lng)
      INCLUDE (id, org_id, sensor, occurred_at, value, threshold_min, threshold_max)
      WHERE is_violation AND lat IS NOT NULL;
  `.execute(database);
}
