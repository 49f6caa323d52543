import { parseCityRow } from '@homefolk/contract/rules/cities';
import {
  useEffect,
  useState,
  type CSSProperties,
  type MouseEvent,
} from 'react';
import { View } from 'react-native';
import type { CityMapProps, Coordinates } from '../../../mobile/src/device';

const WORLD_SPAN_DEGREES = 360;
const REGION_SPAN_DEGREES = 40;
const WORLD_CENTER: Coordinates = { lat: 0, lng: 0 };

/** Returns an SVG path with a dot for each bundled city, at x = longitude and y = -latitude. */
async function loadCityPath(): Promise<string> {
  const cityRows =
    await import('@homefolk/contract/data/generated/cities.json');
  return cityRows.default
    .map(parseCityRow)
    .map(({ lat, lng }) => `M${lng},${-lat}h0`)
    .join('');
}

/** A drawn map in place of Google Maps. */
export function CityMap({ marker, style, onPress }: CityMapProps) {
  const [cityPath, setCityPath] = useState('');
  const { lat, lng } = marker ?? WORLD_CENTER;
  const span = marker ? REGION_SPAN_DEGREES : WORLD_SPAN_DEGREES;

  useEffect(() => {
    loadCityPath().then(setCityPath);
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
          d={cityPath}
          strokeLinecap="round"
          stroke="#8FBFA6"
          strokeWidth={span / 220}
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
  background: '#ECF5F0',
  cursor: 'crosshair',
};
