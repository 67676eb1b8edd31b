import { describe, expect, it } from 'vitest';

import { buildTag } from '../../../test/support/builders';
import { applyPosition, getEventPosition } from './position';

const EARLIER = '2024-06-10T07:00:00.000Z';
const NOW = '2024-06-10T08:00:00.000Z';
const position = { lat: 53.55, lng: 9.99 };

describe('getEventPosition', () => {
  const readAtMs = Date.parse(NOW);

  it.each(['2024-06-10T07:50:00.000Z', '2024-06-10T08:10:00.000Z'])(
    'assigns the position at exactly 10 min (%s)',
    occurredAt => {
      expect(getEventPosition(occurredAt, position, readAtMs)).toEqual(
        position,
      );
    },
  );

  it.each(['2024-06-10T07:49:59.999Z', '2024-06-10T08:10:00.001Z'])(
    'assigns no position past 10 min (%s)',
    occurredAt => {
      expect(getEventPosition(occurredAt, position, readAtMs)).toBeNull();
    },
  );

  it('assigns no position when the phone has none', () => {
    expect(getEventPosition(NOW, null, readAtMs)).toBeNull();
  });

  it('treats latitude 0 and longitude 0 as values', () => {
    expect(getEventPosition(NOW, { lat: 0, lng: 0 }, readAtMs)).toEqual({
      lat: 0,
      lng: 0,
    });
  });
});

describe('applyPosition', () => {
  it('stores the position and advances lastSeenAt', () => {
    expect(applyPosition(buildTag(), { lat: 0, lng: 9.99 }, NOW)).toMatchObject(
      { lastLat: 0, lastLng: 9.99, lastPositionAt: NOW, lastSeenAt: NOW },
    );
  });

  it('ignores a position that is older than the stored one', () => {
    const tag = buildTag({ lastLat: 0, lastLng: 0, lastPositionAt: NOW });

    expect(applyPosition(tag, position, EARLIER)).toEqual(tag);
  });

  it('does not move lastSeenAt backwards', () => {
    expect(
      applyPosition(buildTag({ lastSeenAt: NOW }), position, EARLIER),
    ).toMatchObject({ lastLat: 53.55, lastSeenAt: NOW });
  });
});
