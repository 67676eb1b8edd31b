import { expect, it } from 'vitest';

import { buildConfiguration } from '../../../test/support/builders';
import { tagSchema } from '../schemas/tag';
import { createTag } from './createTag';

const NOW = '2024-06-10T08:00:00.000Z';
const nowMs = Date.parse(NOW);
const user = {
  id: '00000000-0000-7000-8000-00000000000a',
  orgId: '00000000-0000-7000-8000-00000000000b',
};
const body = {
  ...buildConfiguration(),
  id: '00000000-0000-7000-8000-00000000000c',
  deviceId: 'A4C1380F2B7E',
  name: 'Reefer 7',
  model: 'T-100',
  firmware: '2.4.1',
  batteryPct: 80,
  operatingHours: 812,
};

it('returns a complete tag record', () => {
  const tag = createTag(body, user, nowMs);

  expect(tagSchema.parse(tag)).toEqual(tag);
});

it("assigns the tag to the user's organisation", () => {
  expect(createTag(body, user, nowMs)).toMatchObject({
    orgId: user.orgId,
    createdBy: user.id,
  });
});

it('starts as never read', () => {
  expect(createTag(body, user, nowMs)).toMatchObject({
    condition: 'unknown',
    lastReadAt: null,
    storedSeqRanges: [],
  });
});

it('keeps the time of an offline set-up', () => {
  const configuredAt = '2024-06-09T17:00:00.000Z';

  expect(createTag({ ...body, configuredAt }, user, nowMs)).toMatchObject({
    configuredAt,
    lastSeenAt: configuredAt,
    createdAt: NOW,
  });
});

it('clamps a future configuredAt to the present', () => {
  const configuredAt = '2030-01-01T00:00:00.000Z';

  expect(createTag({ ...body, configuredAt }, user, nowMs).configuredAt).toBe(
    NOW,
  );
});

it('keeps setupTagSeq 0', () => {
  expect(createTag({ ...body, setupTagSeq: 0 }, user, nowMs).setupTagSeq).toBe(
    0,
  );
});
