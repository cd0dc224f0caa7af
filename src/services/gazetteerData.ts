import type {CityData} from '../domain/places/cities';

export const loadCityData = async (): Promise<CityData> =>
  (await import('../assets/cities.json')).default;
