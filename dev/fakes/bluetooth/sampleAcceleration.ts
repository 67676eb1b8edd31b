import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { Acceleration } from '@haulfinch/data';

import type { FakeTagState } from './FakeTagState';

const MILLI_G_PER_G = 1000;
const NOISE_MILLI_G = 3;
const SHAKING_MILLI_G = 600;

/** One accelerometer sample in g, with a resolution of 0.001 g. */
export function sampleAcceleration(
  { gravity, isShaking }: FakeTagState,
  random: RandomGenerator,
): Acceleration {
  const amplitude = isShaking ? SHAKING_MILLI_G : NOISE_MILLI_G;
  function addNoise(valueG: number): number {
    const noise = uniformInt(random, -amplitude, amplitude);
    return Math.round(valueG * MILLI_G_PER_G + noise) / MILLI_G_PER_G;
  }
  return {
    x: addNoise(gravity.x),
    y: addNoise(gravity.y),
    z: addNoise(gravity.z),
  };
}
