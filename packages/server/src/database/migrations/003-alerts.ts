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
      last_alert_at timestamptz(3) NOT NULL,
      is_open boolean NOT NULL DEFAULT true,
      acknowledgement jsonb,
      reminder_count integer NOT NULL DEFAULT 0
    );
    CREATE INDEX ON incidents (tag_id, ended_at);
    CREATE INDEX ON incidents (org_id, last_alert_at, id);
    CREATE INDEX incidents_open_idx ON incidents (org_id, last_alert_at, id)
      WHERE is_open;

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
    CREATE INDEX ON alerts (incident_id, occurred_at, id);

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

    CREATE TYPE delivery_kind AS ENUM
      ('opened', 'reopened', 'updated', 'reminder', 'test');

    CREATE TABLE alert_deliveries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      org_id uuid NOT NULL,
      push_device_id uuid NOT NULL REFERENCES push_devices ON DELETE CASCADE,
      kind delivery_kind NOT NULL,
      alert_id uuid REFERENCES alerts ON DELETE CASCADE,
      escalation_event_id uuid,
      connection_id uuid,
      received_at timestamptz(3),
      CHECK ((kind = 'test') = (alert_id IS NULL))
    );
    CREATE INDEX ON alert_deliveries (alert_id);
    CREATE INDEX ON alert_deliveries (push_device_id, received_at);
    CREATE INDEX ON alert_deliveries (received_at) WHERE received_at IS NOT NULL;
    CREATE INDEX ON alert_deliveries (org_id)
      WHERE kind = 'reminder' AND received_at IS NULL;

    CREATE TABLE alert_email_entries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      org_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
      escalation_event_id uuid
    );
    CREATE INDEX ON alert_email_entries (user_id);
    CREATE INDEX ON alert_email_entries (alert_id);

    CREATE TABLE alert_email_cooldowns (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      org_id uuid NOT NULL,
      id uuid NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
  `.execute(database);
}
