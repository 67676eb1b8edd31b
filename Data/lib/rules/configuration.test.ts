import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildConfiguration,
  buildTag,
  buildThresholds,
} from '../../../test/support/builders';
import {
  isSameConfiguration,
  isSameThreshold,
  pickConfiguration,
} from './configuration';

describe('isSameThreshold', () => {
  it('treats an absent and a null threshold as equal', () => {
    expect(
      isSameThreshold(
        { enabled: true, max: 8 },
        { enabled: true, min: null, max: 8 },
      ),
    ).toBe(true);
  });

  it('ignores the values of a disabled sensor', () => {
    expect(
      isSameThreshold({ enabled: false, max: 8 }, { enabled: false }),
    ).toBe(true);
  });

  it.each([
    { enabled: true, max: 8.01 },
    { enabled: true, min: 0, max: 8 },
    { enabled: false, max: 8 },
  ])('distinguishes max 8 from %j', threshold => {
    expect(isSameThreshold({ enabled: true, max: 8 }, threshold)).toBe(false);
  });

  it('treats any value as equal to its 32-bit float', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 10_000_000 }), hundredths => {
        const written = { enabled: true, max: hundredths / 100 };
        const readBack = { enabled: true, max: Math.fround(written.max) };

        expect(isSameThreshold(written, readBack)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('isSameConfiguration', () => {
  it('compares by value', () => {
    expect(
      isSameConfiguration(buildConfiguration(), buildConfiguration()),
    ).toBe(true);
  });

  it.each([
    ['interval', { loggingIntervalS: 301 }],
    [
      'sensor',
      { thresholds: buildThresholds({ lightLux: { enabled: true, max: 50 } }) },
    ],
  ])('detects a changed %s', (_title, changes) => {
    expect(
      isSameConfiguration(buildConfiguration(), buildConfiguration(changes)),
    ).toBe(false);
  });
});

describe('pickConfiguration', () => {
  it('drops the other fields of a tag', () => {
    expect(pickConfiguration(buildTag())).toEqual({
      thresholds: buildThresholds(),
      loggingIntervalS: 300,
    });
  });
});
