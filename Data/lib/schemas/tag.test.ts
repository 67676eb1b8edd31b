import { describe, expect, it } from 'vitest';

import { buildMeasurement, buildTag } from '../../../test/support/builders';
import { batteryPctSchema, deviceIdSchema, tagSchema } from './tag';

describe('deviceIdSchema', () => {
  it('normalises to upper case without outer spaces', () => {
    expect(deviceIdSchema.parse(' a4c1380f2b7e ')).toBe('A4C1380F2B7E');
  });

  it.each(['A4C1380F2B7', 'A4C1380F2B7E0', 'G4C1380F2B7E'])(
    'rejects %s',
    deviceId => {
      expect(deviceIdSchema.safeParse(deviceId).success).toBe(false);
    },
  );
});

describe('batteryPctSchema', () => {
  it.each([0, 100])('accepts %d', batteryPct => {
    expect(batteryPctSchema.parse(batteryPct)).toBe(batteryPct);
  });

  it.each([-1, 50.5, 101])('rejects %d', batteryPct => {
    expect(batteryPctSchema.safeParse(batteryPct).success).toBe(false);
  });
});

describe('tagSchema', () => {
  it('drops a field that a newer server adds', () => {
    const tag = buildTag({ conditionEvent: buildMeasurement({ value: 9.2 }) });

    expect(tagSchema.parse({ ...tag, unknownField: 1 })).toEqual(tag);
  });
});
