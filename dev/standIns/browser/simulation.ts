import type {
  Coordinates,
  LocationResult,
  PermissionResult,
} from '../../../mobile/src/device';

export const SIMULATION_STORAGE_KEY = 'simulation';

/** What the simulated phone reports. The dev panel and the browser tests set it for each tab. */
export interface Simulation {
  coordinates: Coordinates;
  locationStatus: LocationResult['status'];
  cameraPermission: PermissionResult;
  libraryPermission: PermissionResult;
  notificationPermission: PermissionResult;
  faceCount: number;
}

const MANCHESTER: Coordinates = { lat: 53.4808, lng: -2.2426 };

const DEFAULT_SIMULATION: Simulation = {
  coordinates: MANCHESTER,
  locationStatus: 'located',
  cameraPermission: 'granted',
  libraryPermission: 'granted',
  notificationPermission: 'granted',
  faceCount: 1,
};

export function getSimulation(): Simulation {
  const storedJson = sessionStorage.getItem(SIMULATION_STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_SIMULATION, ...JSON.parse(storedJson) };
}

export function updateSimulation(changes: Partial<Simulation>): void {
  sessionStorage.setItem(
    SIMULATION_STORAGE_KEY,
    JSON.stringify({ ...getSimulation(), ...changes }),
  );
}
