import {
  type Acceleration,
  accelerationSchema,
  CALIBRATION_DURATION_MS,
  evaluateCalibration,
  hasMovement,
} from '@haulfinch/data';

import type { NotificationQueue } from '../connection/NotificationQueue';
import type { Operation } from '../connection/Operation';
import { encodePayload } from '../payloads/characteristics';
import { JsonStreamParser } from '../payloads/JsonStreamParser';
import { CALIBRATION_UUID, SAMPLE_RATE_HZ } from '../protocol';
import { TagError } from '../TagError';

const MILLI_G_PER_G = 1000;

export async function calibrateSensor(
  operation: Operation,
): Promise<Acceleration> {
  // A retry discards the samples: the tag may have moved while the link was down.
  const samples = await operation.runStep(async connection => {
    if (!(await connection.isNotifiable(CALIBRATION_UUID))) {
      throw new TagError(
        'calibrationUnsupported',
        'the Calibration characteristic is not notifiable',
      );
    }
    return connection.monitorCharacteristic(CALIBRATION_UUID, queue =>
      collectSamples(operation, queue),
    );
  });

  const evaluation = evaluateCalibration(samples);
  if (evaluation.failure) {
    throw new TagError(
      evaluation.failure,
      `${evaluation.failure}: sampleCount ${samples.length}`,
    );
  }

  const offset = roundToMilliG(evaluation.offset);
  // The offset cannot be read back, so an unacknowledged write is repeated.
  await operation.runStep(connection => {
    operation.disableCancellation();
    operation.reportProgress({ step: 'writing' });
    return connection.writeCharacteristic(
      CALIBRATION_UUID,
      encodePayload(offset),
    );
  });
  return offset;
}

async function collectSamples(
  operation: Operation,
  queue: NotificationQueue,
): Promise<Acceleration[]> {
  const parser = new JsonStreamParser(accelerationSchema);
  const samples: Acceleration[] = [];
  while (queue.elapsedMs < CALIBRATION_DURATION_MS) {
    const lastSecondSamples = samples.slice(-SAMPLE_RATE_HZ);
    operation.reportProgress({
      step: 'sampling',
      remainingMs: CALIBRATION_DURATION_MS - queue.elapsedMs,
      isStill: !hasMovement(lastSecondSamples),
    });
    for (const chunk of await queue.takeChunks()) {
      samples.push(...parser.parseChunk(chunk));
    }
  }
  return samples;
}

function roundToMilliG({ x, y, z }: Acceleration): Acceleration {
  // Adding 0 turns −0 into 0, as JSON does on the way to the tag.
  const roundValue = (valueG: number) =>
    Math.round(valueG * MILLI_G_PER_G) / MILLI_G_PER_G + 0;
  return { x: roundValue(x), y: roundValue(y), z: roundValue(z) };
}
