import { expect, test } from 'vitest';

import { buildConfiguration } from '../../test/support/builders';
import { replayTrace } from './replayTrace';

test('counts the events, alerts, incidents and sounds of a trace', async () => {
  // Readings are 5 min apart: a 20 min excursion, 25 min in range, one more.
  const rows = [5, 9, 9, 9, 9, 9, 5, 5, 5, 5, 1].map((value, index) => ({
    ts: 1718000000 + index * 300,
    sensor: 'tempC',
    value,
  }));

  expect(await replayTrace(rows, buildConfiguration())).toEqual({
    eventCount: 11,
    violationCount: 6,
    alertCount: 3,
    incidentCount: 2,
    audibleNotificationCount: 1,
  });
});
