import type { Acceleration } from '../schemas/tag';
import { SECOND_MS } from '../time';

export const CALIBRATION_DURATION_MS = 5 * SECOND_MS;

/** Of the 50 that a tag sends at 10 Hz. */
const MIN_SAMPLE_COUNT = 40;
const MAX_DEVIATION_G = 0.05;
// A sensor at rest measures gravity alone: 1 g in any orientation.
const MIN_MAGNITUDE_G = 0.8;
const MAX_MAGNITUDE_G = 1.2;

export type CalibrationFailure =
  'tooFewSamples' | 'movementDetected' | 'implausibleSample';

type CalibrationEvaluation =
  | { offset: Acceleration; failure?: undefined }
  | { failure: CalibrationFailure };

/** The offset is the mean of `samples`, if they show a tag at rest. */
export function evaluateCalibration(
  samples: readonly Acceleration[],
): CalibrationEvaluation {
  if (samples.length < MIN_SAMPLE_COUNT) return { failure: 'tooFewSamples' };
  if (hasMovement(samples)) return { failure: 'movementDetected' };

  const offset = computeMeanVector(samples);
  const magnitudeG = Math.hypot(offset.x, offset.y, offset.z);
  const isPlausible =
    magnitudeG >= MIN_MAGNITUDE_G && magnitudeG <= MAX_MAGNITUDE_G;
  return isPlausible ? { offset } : { failure: 'implausibleSample' };
}

/** Whether `sqrt(varX + varY + varZ)` of `samples` exceeds 0.05 g. */
export function hasMovement(samples: readonly Acceleration[]): boolean {
  if (samples.length === 0) return false;
  const mean = computeMeanVector(samples);
  const squaredDistances = samples.map(
    ({ x, y, z }) => (x - mean.x) ** 2 + (y - mean.y) ** 2 + (z - mean.z) ** 2,
  );
  return Math.sqrt(computeMean(squaredDistances)) > MAX_DEVIATION_G;
}

function computeMeanVector(samples: readonly Acceleration[]): Acceleration {
  return {
    x: computeMean(samples.map(sample => sample.x)),
    y: computeMean(samples.map(sample => sample.y)),
    z: computeMean(samples.map(sample => sample.z)),
  };
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
