export type Unsubscribe = () => void;

/** After `denied`, the member may be able to grant the permission only in the phone's settings. */
export type PermissionResult = 'granted' | 'denied';

export interface Coordinates {
  lat: number;
  lng: number;
}
