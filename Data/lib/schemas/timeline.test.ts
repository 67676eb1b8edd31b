import { expect, it } from 'vitest';

import { buildConfiguration } from '../../../test/support/builders';
import { timelineEntrySchema } from './timeline';

const entry = {
  id: '00000000-0000-7000-8000-00000000000a',
  occurredAt: '2024-06-10T08:00:00.000Z',
};

it('accepts a set-up, which has no previous configuration', () => {
  const setupEntry = {
    ...entry,
    kind: 'configurationChange',
    previousConfiguration: null,
    configuration: buildConfiguration(),
    changedByEmail: 'driver@example.com',
  };

  expect(timelineEntrySchema.parse(setupEntry)).toEqual(setupEntry);
});

it.each(['event', 'fix', 'conditionChange', 'configurationChange'])(
  'rejects an entry of kind %s without its fields',
  kind => {
    expect(timelineEntrySchema.safeParse({ ...entry, kind }).success).toBe(
      false,
    );
  },
);
