import type { SightingBatch } from '@haulfinch/data';

/**
 * Drops the sightings that `newBatch` supersedes. A tag keeps at most two: its
 * latest, and its latest with a position.
 */
export function appendSightingBatch(
  batches: readonly SightingBatch[],
  newBatch: SightingBatch,
): SightingBatch[] {
  const newTagIds = new Set(newBatch.sightings.map(({ tagId }) => tagId));
  const remainingBatches = batches
    .map(batch => {
      if (batch.position && !newBatch.position) return batch;
      const sightings = batch.sightings.filter(
        ({ tagId }) => !newTagIds.has(tagId),
      );
      return { ...batch, sightings };
    })
    .filter(batch => batch.sightings.length > 0);
  return [...remainingBatches, newBatch];
}
