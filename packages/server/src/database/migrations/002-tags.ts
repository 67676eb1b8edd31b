import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE sensor AS ENUM
      ('tempC', 'humidityPct', 'shockG', 'tiltDeg', 'lightLux');
    CREATE TYPE tag_condition AS ENUM ('ok', 'warning', 'violation', 'unknown');

    CREATE TABLE templates (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL REFERENCES organisations,
      name text NOT NULL,
      name_key text NOT NULL,
      description text NOT NULL,
      thresholds jsonb NOT NULL,
      logging_interval_s integer NOT NULL,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      CONSTRAINT templates_name_unique UNIQUE (org_id, name_key)
    );

    CREATE TABLE tags (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL REFERENCES organisations,
      device_id text NOT NULL,
      name text NOT NULL,
      name_key text NOT NULL,
      model text NOT NULL,
      firmware text NOT NULL,
      battery_pct integer NOT NULL,
      last_battery_at timestamptz(3) NOT NULL,
      operating_hours integer NOT NULL,
      profile_id uuid REFERENCES templates,
      thresholds jsonb NOT NULL,
      logging_interval_s integer NOT NULL,
      configured_at timestamptz(3) NOT NULL,
      calibration jsonb,
      condition tag_condition NOT NULL,
      condition_event jsonb,
      last_read_at timestamptz(3),
      last_seen_at timestamptz(3) NOT NULL,
      last_lat float8,
      last_lng float8,
      last_position_at timestamptz(3),
      sequence_epoch integer NOT NULL,
      setup_tag_seq bigint,
      stored_seq_ranges jsonb NOT NULL,
      highest_seq_occurred_at timestamptz(3),
      due_at timestamptz(3),
      delivered_at timestamptz(3),
      removed_at timestamptz(3),
      created_by uuid NOT NULL REFERENCES users,
      created_at timestamptz(3) NOT NULL,
      revision integer NOT NULL
    );
    CREATE UNIQUE INDEX tags_device_id_unique ON tags (device_id)
      WHERE removed_at IS NULL;
    CREATE UNIQUE INDEX tags_name_unique ON tags (org_id, name_key)
      WHERE removed_at IS NULL;
    CREATE INDEX ON tags (org_id, created_at, id);
    CREATE INDEX ON tags (profile_id) WHERE profile_id IS NOT NULL;
    CREATE INDEX ON tags (removed_at) WHERE removed_at IS NOT NULL;

    -- No foreign keys: each costs a lookup per inserted row, and the only
    -- writer holds the lock on the tag.
    CREATE TABLE events (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      tag_id uuid NOT NULL,
      read_by uuid NOT NULL,
      sensor sensor NOT NULL,
      sequence_epoch integer NOT NULL,
      tag_seq bigint NOT NULL,
      occurred_at timestamptz(3) NOT NULL,
      uploaded_at timestamptz(3) NOT NULL,
      configured_at timestamptz(3) NOT NULL,
      value float8 NOT NULL,
      threshold_min float8,
      threshold_max float8,
      lat float8,
      lng float8,
      is_violation boolean NOT NULL,
      has_invalid_clock boolean NOT NULL,
      forwarded boolean NOT NULL DEFAULT false,
      UNIQUE (tag_id, sequence_epoch, tag_seq)
    );
    CREATE INDEX ON events (tag_id, sensor, occurred_at, id);
    CREATE INDEX events_violations_idx ON events (tag_id, sensor, occurred_at, id)
      WHERE is_violation;
    CREATE INDEX ON events (tag_id, occurred_at) WHERE lat IS NOT NULL;
    -- The first positions in hash order are a uniform sample for the map's path.
    CREATE INDEX ON events (tag_id, hashfloat8(lat), lng, occurred_at DESC)
      WHERE lat IS NOT NULL;
    -- Holds every column that ranks the violation pins.
    CREATE INDEX ON events (tag_id, lat, lng)
      INCLUDE (id, org_id, sensor, occurred_at, value, threshold_min, threshold_max)
      WHERE is_violation AND lat IS NOT NULL;

    CREATE TABLE fixes (
      id uuid NOT NULL,
      org_id uuid NOT NULL,
      tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
      lat float8 NOT NULL,
      lng float8 NOT NULL,
      accuracy_m float8 NOT NULL,
      recorded_at timestamptz(3) NOT NULL,
      reported_by uuid NOT NULL REFERENCES users,
      -- The fixes of one sighting batch share its id.
      PRIMARY KEY (tag_id, id)
    );
    CREATE INDEX ON fixes (tag_id, recorded_at, id);
    -- The first fixes in hash order are a uniform sample for the map's path.
    CREATE INDEX ON fixes (tag_id, uuid_hash(id), recorded_at);

    CREATE TABLE configuration_changes (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
      previous_configuration jsonb,
      configuration jsonb NOT NULL,
      changed_by_email text NOT NULL,
      occurred_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON configuration_changes (tag_id, occurred_at, id);

    CREATE TABLE condition_changes (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL,
      tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
      cause_id uuid NOT NULL,
      previous_condition tag_condition NOT NULL,
      condition tag_condition NOT NULL,
      occurred_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON condition_changes (tag_id, occurred_at, cause_id);
  `.execute(database);
}
