import { expect, test } from 'vitest';

import { findEscalations } from './notifications';

function buildViolation(value) {
  return { id: `event-${value}`, value, thresholdMin: 2, thresholdMax: 8 };
}

test('reopens an incident with the worst of several escalations', () => {
  const grouping = {
    alerts: [{ id: 'alert-1', incidentId: 'incident-1' }],
    violationsByAlertId: new Map([
      ['alert-1', [11, 25, 12].map(buildViolation)],
    ]),
  };
  const incident = {
    id: 'incident-1',
    isOpen: false,
    acknowledgement: { lowestValue: 9, highestValue: 9 },
  };

  const escalations = findEscalations(grouping, [incident]);

  expect(escalations.get('incident-1').value).toBe(25);
});
