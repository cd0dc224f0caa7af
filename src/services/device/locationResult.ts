export type LocationResult =
  {lat: number; lng: number} | 'denied' | 'unavailable';

/** Both default to infinity. A town's accuracy is enough for prayer times. */
export const FIX_OPTIONS = {timeout: 15_000, maximumAge: 600_000};
