import type {
  LocationProvider,
  LocationResult,
} from '../../../mobile/src/device';
import { getSimulation } from './simulation';

async function getSimulatedPosition(): Promise<LocationResult> {
  const { locationStatus: status, coordinates } = getSimulation();
  return status === 'located' ? { status, coordinates } : { status };
}

export const locationProvider: LocationProvider = {
  requestPosition: getSimulatedPosition,
  getPositionIfPermitted: getSimulatedPosition,
};
