import {useEffect, useState} from 'react';
import {loadGazetteer} from '../../services/gazetteer';

export function useGazetteer() {
  const [gazetteer, setGazetteer] =
    useState<Awaited<ReturnType<typeof loadGazetteer>>>();
  useEffect(() => {
    loadGazetteer().then(setGazetteer);
  }, []);
  return gazetteer;
}
