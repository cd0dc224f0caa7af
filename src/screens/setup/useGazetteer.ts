import {useEffect, useState} from 'react';
import type {Gazetteer} from '../../domain/places/cities';
import {reportError} from '../../services/errorLog';
import {loadGazetteer} from '../../services/gazetteer';

export function useGazetteer() {
  const [state, setState] = useState<{data?: Gazetteer; failed?: boolean}>({});
  const isLoading = !state.data && !state.failed;
  useEffect(() => {
    if (isLoading) {
      loadGazetteer().then(
        data => setState({data}),
        error => {
          reportError('city list', error);
          setState({failed: true});
        },
      );
    }
  }, [isLoading]);
  return {...state, retry: () => setState({})};
}
