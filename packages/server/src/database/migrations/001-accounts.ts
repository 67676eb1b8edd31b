import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE organisations (
      id uuid PRIMARY KEY,
      name text NOT NULL
    );

    CREATE TYPE user_role AS ENUM ('driver', 'manager');

    CREATE TABLE users (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL REFERENCES organisations,
      email text NOT NULL,
      role user_role NOT NULL,
      has_notifications_enabled boolean NOT NULL DEFAULT true,
      time_zone text NOT NULL DEFAULT 'UTC',
      created_at timestamptz(3) NOT NULL,
      removed_at timestamptz(3),
      UNIQUE (org_id, email)
    );
    CREATE UNIQUE INDEX users_email_unique ON users (email)
      WHERE removed_at IS NULL;

    CREATE TABLE sign_in_codes (
      email_hash text PRIMARY KEY,
      -- No foreign key: the duration of its check would reveal an account.
      user_id uuid,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sign_in_codes (user_id);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      last_used_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (last_used_at);

    -- The layout that rate-limiter-flexible requires.
    CREATE TABLE rate_limits (
      key text PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(database);
}
