import { useEffect, useRef } from 'react';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type { CityMapProps } from '../device';

const CITY_SPAN_DEGREES = 3;
const WORLD_REGION = createRegion(20, 0, 120);

function createRegion(lat: number, lng: number, spanDegrees: number): Region {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: spanDegrees,
    longitudeDelta: spanDegrees,
  };
}

export function GoogleMap({ marker, style, onPress }: CityMapProps) {
  const mapRef = useRef<MapView>(null);
  const { lat, lng } = marker ?? {};

  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      mapRef.current?.animateToRegion(
        createRegion(lat, lng, CITY_SPAN_DEGREES),
      );
    }
  }, [lat, lng]);

  function handlePress({ nativeEvent: { coordinate } }: MapPressEvent) {
    onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={
        marker
          ? createRegion(marker.lat, marker.lng, CITY_SPAN_DEGREES)
          : WORLD_REGION
      }
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={style}
      onPress={handlePress}
    >
      {marker && (
        <Marker coordinate={{ latitude: marker.lat, longitude: marker.lng }} />
      )}
    </MapView>
  );
}
