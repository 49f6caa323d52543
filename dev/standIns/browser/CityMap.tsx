import {
  useEffect,
  useState,
  type CSSProperties,
  type MouseEvent,
} from 'react';
import { View } from 'react-native';
import type { CityMapProps, Coordinates } from '../../../mobile/src/device';

const WORLD_SPAN_DEGREES = 360;
const REGION_SPAN_DEGREES = 60;
const WORLD_CENTER: Coordinates = { lat: 0, lng: 0 };

/** Returns every country's rough border as an SVG path, with x = longitude and y = -latitude. */
async function loadBorderPath(): Promise<string> {
  const { borders } = await import('@rapideditor/country-coder');
  return borders.features
    .flatMap(({ geometry }) =>
      geometry?.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .map(
      ring => `M${ring.map(([lng, lat = 0]) => `${lng},${-lat}`).join('L')}Z`,
    )
    .join('');
}

/** A drawn map in place of Google Maps. */
export function CityMap({ marker, style, onPress }: CityMapProps) {
  const [borderPath, setBorderPath] = useState('');
  const { lat, lng } = marker ?? WORLD_CENTER;
  const span = marker ? REGION_SPAN_DEGREES : WORLD_SPAN_DEGREES;

  useEffect(() => {
    loadBorderPath().then(setBorderPath);
  }, []);

  function handleClick(event: MouseEvent<SVGSVGElement>) {
    const point = new DOMPoint(event.clientX, event.clientY).matrixTransform(
      event.currentTarget.getScreenCTM()?.inverse(),
    );
    onPress({ lat: -point.y, lng: point.x });
  }

  return (
    <View style={style}>
      <svg
        data-testid="city-map"
        aria-hidden
        viewBox={`${lng - span / 2} ${-lat - span / 4} ${span} ${span / 2}`}
        style={mapStyle}
        onClick={handleClick}
      >
        <path
          d={borderPath}
          fill="#F1EFE4"
          stroke="#B9C4B4"
          strokeWidth={span / 500}
        />
        {marker && (
          <circle
            cx={lng}
            cy={-lat}
            r={span / 45}
            fill="#1F7A52"
            stroke="#FFFFFF"
            strokeWidth={span / 150}
          />
        )}
      </svg>
    </View>
  );
}

const mapStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  background: '#CFE3F0',
  cursor: 'crosshair',
};
