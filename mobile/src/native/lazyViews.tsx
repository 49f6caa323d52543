import { Suspense, lazy } from 'react';
import { View } from 'react-native';
import type { CityMapProps, ViewfinderProps } from '../device';

const GoogleMap = lazy(async () => ({
  default: (await import('./GoogleMap')).GoogleMap,
}));

// Importing the camera library starts the native camera service.
const FrontCamera = lazy(async () => ({
  default: (await import('./FrontCamera')).FrontCamera,
}));

export function CityMap(props: CityMapProps) {
  return (
    <Suspense fallback={<View style={props.style} />}>
      <GoogleMap {...props} />
    </Suspense>
  );
}

export function Viewfinder(props: ViewfinderProps) {
  return (
    <Suspense fallback={<View style={props.style} />}>
      <FrontCamera {...props} />
    </Suspense>
  );
}
