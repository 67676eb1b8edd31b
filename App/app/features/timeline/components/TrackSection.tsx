import type { Tag, TimeRange, Track } from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useSkipUntilRegistered } from '@app/features/tags/hooks/useSkipUntilRegistered';
import { useContentWidth } from '@app/hooks/useContentWidth';
import { useServices } from '@app/services/ServicesContext';

import { useGetTrackQuery } from '../endpoints';

const MAP_HEIGHT = 220;
const EMPTY_TRACK: Track = { path: [], violations: [] };

export function TrackSection({ tag, from, to }: { tag: Tag } & TimeRange) {
  const { TrackMap } = useServices().views;
  const width = useContentWidth();
  const { currentData, isError } = useGetTrackQuery(
    { tagId: tag.id, from, to },
    useSkipUntilRegistered(tag.id),
  );
  const track =
    currentData ?? ((from ?? to) ? EMPTY_TRACK : getLastPositionTrack(tag));

  return (
    <ListSection
      footer={
        isError && !currentData
          ? 'The route appears once you are online.'
          : undefined
      }
    >
      {track.path.length + track.violations.length > 0 ? (
        <TrackMap track={track} width={width} height={MAP_HEIGHT} />
      ) : (
        <ListRow
          icon="map-marker-off"
          iconTone="muted"
          title="No positions to show on the map"
          titleTone="muted"
        />
      )}
    </ListSection>
  );
}

/** What the phone knows while the track is loading, or offline. */
function getLastPositionTrack({ lastLat: lat, lastLng: lng }: Tag): Track {
  return {
    path: lat === null || lng === null ? [] : [{ lat, lng }],
    violations: [],
  };
}
