import type { ReactNode } from 'react';

import { skipToken } from '@reduxjs/toolkit/query';

import { type Alert, type AlertStatus, SECOND_MS } from '@haulfinch/data';

import { Badge } from '@app/components/Badge';
import { ListRow } from '@app/components/ListRow';
import { getLoadedItems, PagedList } from '@app/components/PagedList';
import type { Tone } from '@app/theme';
import { formatCount } from '@app/utils/formatCount';
import { formatDateTime } from '@app/utils/timeText';

import { useGetAlertsInfiniteQuery } from '../endpoints';

/** No push message announces another phone's delivery receipt. */
const STATUS_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

const STATUS_BADGES: Record<AlertStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Sending', tone: 'muted' },
  sent: { label: 'Delivered', tone: 'primary' },
  failed: { label: 'Not delivered', tone: 'warning' },
};

interface Props {
  incidentId: string | undefined;
  header: ReactNode;
}

/** An incident's alerts with their delivery status, below `header`. */
export function AlertList({ incidentId, header }: Props) {
  const query = useGetAlertsInfiniteQuery(
    incidentId ? { incidentId } : skipToken,
    {
      pollingInterval: STATUS_REFRESH_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );
  return (
    <PagedList
      query={query}
      items={getLoadedItems(query)}
      getKey={alert => alert.id}
      getSectionTitle={() => "Alerts to managers' phones"}
      renderRow={renderAlertRow}
      header={header}
    />
  );
}

function renderAlertRow({ occurredAt, violationCount, status }: Alert) {
  return (
    <ListRow
      title={formatDateTime(occurredAt)}
      subtitle={formatCount(violationCount, 'reading')}
      accessory={<Badge {...STATUS_BADGES[status]} />}
    />
  );
}
