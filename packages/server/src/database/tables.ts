import type { Generated, JSONColumnType } from 'kysely';

import type {
  Alert,
  AlertRecord,
  Condition,
  Incident,
  IncidentRecord,
  LocationFix,
  Organisation,
  Photo,
  ProfileTemplate,
  PushDelivery,
  SensorEvent,
  SeqRange,
  Tag,
  TagConfiguration,
  Timestamp,
  User,
} from '@haulfinch/data';

interface TenantRow {
  id: string;
  orgId: string;
}

interface TagHistoryRow extends TenantRow {
  tagId: string;
}

interface GroupingRow extends TagHistoryRow {
  /** Identifies the tag's configuration, which grouping never crosses. */
  configuredAt: Timestamp;
}

interface IncidentRow extends GroupingRow, IncidentRecord {
  isOpen: Generated<boolean>;
  /** With the extremes that the incident had when it was acknowledged. */
  acknowledgement:
    | (Incident['acknowledgement'] &
        Pick<Incident, 'lowestValue' | 'highestValue'>)
    | null;
  /** Since the incident was last opened or reopened. */
  reminderCount: Generated<number>;
}

interface OutboxRow {
  id: Generated<string>;
  orgId: string;
  /** The violation that reopened the incident, if this row reports that. */
  escalationEventId: string | null;
}

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables {
  organisations: Organisation;
  users: Omit<User, 'hasNotificationsEnabled' | 'timeZone'> & {
    hasNotificationsEnabled: Generated<boolean>;
    timeZone: Generated<string>;
    /** A removed user's row remains, because the history refers to it. */
    removedAt: Timestamp | null;
  };
  signInCodes: {
    emailHash: string;
    /** Null for an address without an account. */
    userId: string | null;
    codeHash: string;
    attemptCount: Generated<number>;
    expiresAt: Timestamp;
  };
  sessions: TenantRow & {
    userId: string;
    tokenHash: string;
    lastUsedAt: Timestamp;
  };
  templates: ProfileTemplate & { nameKey: string; createdAt: Timestamp };
  tags: Omit<Tag, 'storedSeqRanges'> & {
    nameKey: string;
    storedSeqRanges: JSONColumnType<SeqRange[]>;
  };
  events: GroupingRow & SensorEvent & { uploadedAt: Timestamp };
  fixes: TagHistoryRow & LocationFix;
  configurationChanges: TagHistoryRow & {
    previousConfiguration: TagConfiguration | null;
    configuration: TagConfiguration;
    changedByEmail: string;
    occurredAt: Timestamp;
  };
  conditionChanges: TagHistoryRow & {
    /** The timeline entry that this change directly follows, or its own id. */
    causeId: string;
    previousCondition: Condition;
    condition: Condition;
    occurredAt: Timestamp;
  };
  photos: TagHistoryRow & Photo;
  /** The ids of deleted photos, whose late uploads are refused. */
  photoTombstones: TenantRow & { deletedAt: Timestamp };
  incidents: IncidentRow;
  alerts: GroupingRow & AlertRecord & Alert;
  pushDevices: TenantRow & {
    userId: string;
    sessionId: string;
    pushToken: string;
    /** The device's latest socket: the only one that gets deliveries. */
    connectionId: string;
  };
  alertDeliveries: OutboxRow & {
    sequenceNumber: Generated<number>;
    pushDeviceId: string;
    kind: PushDelivery['kind'];
    /** Null for a `test` delivery. */
    alertId: string | null;
    /** The socket that this delivery was last written to. */
    connectionId: string | null;
    receivedAt: Timestamp | null;
  };
  /** What each manager's next e-mail has to report. */
  alertEmailEntries: OutboxRow & { userId: string; alertId: string };
  alertEmailCooldowns: TenantRow & { userId: string; expiresAt: Timestamp };
}
