import type {CityData} from '../domain/places/cities';

/** Fetched, since a browser never tries a failed `import()` again. */
export async function loadCityData(): Promise<CityData> {
  const response = await fetch(
    new URL('../assets/cities.json', import.meta.url),
  );
  return response.json();
}
