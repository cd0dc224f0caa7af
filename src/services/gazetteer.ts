import {createGazetteer} from '../domain/places/cities';

let loading: Promise<ReturnType<typeof createGazetteer>> | undefined;

/** The offline city list, read the first time that it is needed. */
export function loadGazetteer() {
  loading ??= import('../assets/cities.json').then(data =>
    createGazetteer(data.default),
  );
  return loading;
}
