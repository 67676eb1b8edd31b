import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE incidents (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
      configured_at timestamptz(3) NOT NULL,
      sensor sensor NOT NULL,
      started_at timestamptz(3) NOT NULL,
      ended_at timestamptz(3) NOT NULL,
      violation_count integer NOT NULL,
      alert_count integer NOT NULL,
      lowest_value float8 NOT NULL,
      highest_value float8 NOT NULL,
      worst_event_id uuid NOT NULL,
      worst_excess float8 NOT NULL,
      last_alert_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON incidents (tag_id, ended_at);
    CREATE INDEX ON incidents (org_id, last_alert_at, id);

    CREATE TYPE alert_status AS ENUM ('pending', 'sent', 'failed');

    CREATE TABLE alerts (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
      configured_at timestamptz(3) NOT NULL,
      incident_id uuid NOT NULL,
      event_id uuid NOT NULL,
      sensor sensor NOT NULL,
      occurred_at timestamptz(3) NOT NULL,
      violation_count integer NOT NULL,
      worst_event_id uuid NOT NULL,
      worst_excess float8 NOT NULL,
      status alert_status NOT NULL DEFAULT 'pending',
      sent_at timestamptz(3),
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON alerts (tag_id, occurred_at);
    CREATE INDEX ON alerts (org_id, created_at, id);

    CREATE TABLE push_devices (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      push_token text NOT NULL,
      connection_id uuid NOT NULL,
      UNIQUE (org_id, user_id, push_token)
    );
    CREATE INDEX ON push_devices (session_id);

    CREATE TABLE alert_deliveries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      org_id uuid NOT NULL,
      alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
      push_device_id uuid NOT NULL REFERENCES push_devices ON DELETE CASCADE,
      is_audible boolean NOT NULL,
      connection_id uuid,
      received_at timestamptz(3)
    );
    CREATE INDEX ON alert_deliveries (alert_id);
    CREATE INDEX ON alert_deliveries (push_device_id, received_at);
  `.execute(database);
}
