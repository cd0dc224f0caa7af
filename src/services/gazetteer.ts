import {createGazetteer, type Gazetteer} from '../domain/places/cities';
import {loadCityData} from './gazetteerData';

let loading: Promise<Gazetteer> | undefined;

/** The offline city list, read the first time that it is needed. */
export function loadGazetteer() {
  loading ??= loadCityData().then(createGazetteer, error => {
    loading = undefined;
    throw error;
  });
  return loading;
}
