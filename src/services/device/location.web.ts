import {FIX_OPTIONS, type LocationResult} from './locationResult';

export function locateDevice(): Promise<LocationResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      error =>
        resolve(
          error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        ),
      FIX_OPTIONS,
    ),
  );
}
