import { describe, expect, it } from 'vitest';

import { buildTag } from '../../../test/support/builders';
import { createTagBodySchema, updateTagBodySchema } from './tags';

describe('createTagBodySchema', () => {
  it.each([undefined, null])('accepts %s in the optional fields', value => {
    const body = buildTag({
      id: value,
      profileId: value,
      setupTagSeq: value,
      configuredAt: value,
    });

    expect(createTagBodySchema.safeParse(body).success).toBe(true);
  });

  it.each(['orgId', 'createdBy', 'condition'])(
    'drops %s, which the server sets',
    field => {
      expect(createTagBodySchema.parse(buildTag())).not.toHaveProperty(field);
    },
  );

  it.each([
    ['name', ''],
    ['model', 'T\0'],
    ['firmware', '2.4\0'],
    ['operatingHours', 2_147_483_648],
    ['thresholds', undefined],
  ])('rejects %s %j', (field, value) => {
    const result = createTagBodySchema.safeParse(buildTag({ [field]: value }));

    expect(result.error.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('updateTagBodySchema', () => {
  it('adds no default thresholds to a rename', () => {
    expect(updateTagBodySchema.parse({ name: 'Reefer 7' })).toEqual({
      name: 'Reefer 7',
    });
  });

  it('drops the fields that a phone cannot change', () => {
    expect(
      updateTagBodySchema.parse({ deviceId: 'A4C1380F2B7E', condition: 'ok' }),
    ).toEqual({});
  });

  it('validates the fields that are present', () => {
    expect(updateTagBodySchema.safeParse({ loggingIntervalS: 5 }).success).toBe(
      false,
    );
  });
});
