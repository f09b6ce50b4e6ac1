import { type LatLon, hasPosition, nearestTo } from '@efb/shared/domain/map/projection';
import type { NamedPlace } from '@efb/shared/domain/map/route';
import { formatFrequency, trafficKey } from '@efb/shared/domain/traffic/picture';
import { formatFacts } from '@efb/shared/domain/units';
import { type ReactNode, useRef, useState } from 'react';
import NativeMap, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { Plane } from '../../lib/icons';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import type { MapProps } from './mapProps';

/** Each marker is a native view, so only those nearest the middle are shown. */
const MOST_AIRCRAFT = 150;
const EDGE_PADDING = { top: 48, right: 48, bottom: 48, left: 48 };

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

export function GoogleMap({ route, aircraft, controllers, onSelect }: MapProps): ReactNode {
  const palette = usePalette();
  const map = useRef<NativeMap>(null);
  const [centre, setCentre] = useState<LatLon>(route.line[0] ?? { lat: 0, lon: 0 });
  const line = route.line.map(toLatLng);
  const pins = (places: NamedPlace[], colour: string): ReactNode =>
    places.map((place, index) => (
      <Marker key={index} coordinate={toLatLng(place)} title={place.name} pinColor={colour} />
    ));

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1 }}
      onMapReady={() =>
        line.length > 0 && map.current?.fitToCoordinates(line, { edgePadding: EDGE_PADDING, animated: false })
      }
      onRegionChangeComplete={({ latitude, longitude }) => setCentre({ lat: latitude, lon: longitude })}
    >
      <Polyline coordinates={line} geodesic strokeColor={palette.violet} strokeWidth={3} />
      {pins(route.airports, 'navy')}
      {pins(route.waypoints, 'violet')}
      {pins(
        controllers.filter(hasPosition).map((controller) => ({
          ...controller,
          name: formatFacts(controller.callsign, formatFrequency(controller)),
        })),
        'green',
      )}
      {nearestTo(aircraft, centre, MOST_AIRCRAFT).map((plane) => (
        <Marker
          key={trafficKey(plane)}
          coordinate={toLatLng(plane)}
          title={plane.callsign}
          flat
          rotation={plane.headingDeg - 45}
          anchor={{ x: 0.5, y: 0.5 }}
          onPress={() => onSelect(plane)}
        >
          <Icon shape={Plane} tone="accent" />
        </Marker>
      ))}
    </NativeMap>
  );
}
