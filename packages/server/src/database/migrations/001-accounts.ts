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
      email text NOT NULL UNIQUE,
      role user_role NOT NULL,
      has_notifications_enabled boolean NOT NULL DEFAULT true,
      time_zone text NOT NULL DEFAULT 'UTC',
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON users (org_id);

    CREATE TABLE sign_in_codes (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      org_id uuid NOT NULL,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz(3) NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      last_used_at timestamptz(3) NOT NULL
    );

    -- The layout that rate-limiter-flexible requires.
    CREATE TABLE rate_limits (
      key text PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(database);
}
