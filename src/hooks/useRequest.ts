import {useCallback, useEffect, useState} from 'react';
import {
  ApiError,
  failureOf,
  reportUnlessOffline,
  type Failure,
} from '../services/api/apiError';
import {saveFailed} from '../store/write';
import {useAppDispatch} from '../queries/useStore';

export interface Answer<T> {
  data?: T;
  failure?: Failure;
  retry(): void;
}

/** Asks the server whenever `ask` changes. Late answers are dropped. */
export function useRequest<T>(ask: () => Promise<T>): Answer<T> {
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<
    Omit<Answer<T>, 'retry'> & {to?: typeof ask}
  >({});

  useEffect(() => {
    let wanted = true;
    ask().then(
      data => wanted && setAnswer({to: ask, data}),
      error => {
        reportUnlessOffline('request', error);
        return wanted && setAnswer({to: ask, failure: failureOf(error)});
      },
    );
    return () => {
      wanted = false;
    };
  }, [ask, attempt]);

  const retry = useCallback(() => {
    setAnswer(({to, data}) => ({to, data}));
    setAttempt(count => count + 1);
  }, []);
  return answer.to === ask ? {...answer, retry} : {retry};
}

/** Runs one change at a time, and holds why the last one failed. */
export function useSending() {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function send(change: () => Promise<unknown>) {
    if (!busy) {
      setBusy(true);
      setFailure(undefined);
      await change().catch(error => {
        reportUnlessOffline('change', error);
        // Anything else is the device's own storage, not the server.
        return error instanceof ApiError
          ? setFailure(error.failure)
          : dispatch(saveFailed());
      });
      setBusy(false);
    }
  }
  return {busy, failure, send};
}
