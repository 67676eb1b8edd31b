import type { Generated, JSONColumnType } from 'kysely';

import type {
  Alert,
  AlertRecord,
  Condition,
  IncidentRecord,
  LocationFix,
  Organisation,
  ProfileTemplate,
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

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables {
  organisations: Organisation;
  users: User;
  signInCodes: {
    userId: string;
    orgId: string;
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
  events: TagHistoryRow & SensorEvent;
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
  incidents: GroupingRow & IncidentRecord;
  alerts: GroupingRow & AlertRecord & Alert;
  pushDevices: TenantRow & {
    userId: string;
    sessionId: string;
    pushToken: string;
    /** The device's latest socket: the only one that gets deliveries. */
    connectionId: string;
  };
  alertDeliveries: TenantRow & {
    alertId: string;
    pushDeviceId: string;
    isAudible: boolean;
    /** The socket that this delivery was last written to. */
    connectionId: string | null;
    receivedAt: Timestamp | null;
  };
}
