import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE photos (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
      storage_path text NOT NULL,
      caption text NOT NULL,
      taken_at timestamptz(3) NOT NULL,
      taken_by uuid NOT NULL REFERENCES users
    );
    CREATE INDEX ON photos (tag_id, taken_at, id);

    CREATE TABLE photo_tombstones (
      org_id uuid NOT NULL REFERENCES organisations,
      id uuid NOT NULL,
      deleted_at timestamptz(3) NOT NULL,
      PRIMARY KEY (org_id, id)
    );
    CREATE INDEX ON photo_tombstones (deleted_at);
  `.execute(database);
}
