import { describe, expect, it } from 'vitest';

import { buildThresholds } from '../../../test/support/builders';
import {
  describeThresholdRange,
  describeThresholds,
} from './describeConfiguration';

describe('describeThresholdRange', () => {
  it.each([
    [-25, -18, '−25 to −18 °C'],
    [null, 0, 'up to 0 °C'],
    [0, undefined, 'at least 0 °C'],
    [null, null, 'no limits'],
  ])('describes min %s and max %s as "%s"', (min, max, expected) => {
    expect(describeThresholdRange('tempC', min, max)).toBe(expected);
  });
});

describe('describeThresholds', () => {
  it('lists the enabled sensors', () => {
    const thresholds = buildThresholds({ shockG: { enabled: true, max: 4 } });

    expect(describeThresholds(thresholds)).toBe(
      'Temperature 2 to 8 °C\nShock up to 4 g',
    );
  });

  it('returns "No limits" when every sensor is disabled', () => {
    const thresholds = buildThresholds({ tempC: { enabled: false, max: 8 } });

    expect(describeThresholds(thresholds)).toBe('No limits');
  });
});
