import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';

import type { Position } from '@haulfinch/data';

import {
  fitViewport,
  getEndpoints,
  MarkerIcon,
  PATH_WIDTH,
  TrackFrame,
} from '@app/components/TrackDiagram';
import type { TrackMapProps } from '@app/services/types';
import { useAppTheme } from '@app/theme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** A view-only map: Apple Maps on iOS, Google Maps on Android. */
export function NativeTrackMap(props: TrackMapProps) {
  const { track, width, height } = props;
  const { dark, colors } = useAppTheme();
  const colorScheme = dark ? 'dark' : 'light';

  return (
    <TrackFrame {...props}>
      <MapView
        // Android reads userInterfaceStyle only when it creates the view.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        style={{ width, height }}
        region={fitViewport(props).region}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        showsUserLocation={false}
      >
        {track.path.length > 1 && (
          <Polyline
            coordinates={track.path.map(toLatLng)}
            strokeColor={colors.primary}
            strokeWidth={PATH_WIDTH}
          />
        )}
        {getEndpoints(track.path).map(({ kind, position }) => (
          <Marker
            key={kind}
            coordinate={toLatLng(position)}
            anchor={CENTER_ANCHOR}
          >
            <MarkerIcon kind={kind} size={28} />
          </Marker>
        ))}
        {track.violations.map(violation => (
          <Marker
            key={violation.id}
            coordinate={toLatLng(violation)}
            pinColor={colors.error}
            zIndex={1}
          />
        ))}
      </MapView>
    </TrackFrame>
  );
}

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}
