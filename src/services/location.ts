export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Location is switched off, or no position arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationService {
  /** Requests the permission if the user has not answered yet. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}
