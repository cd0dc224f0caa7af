import {useEffect, useState, type ComponentType} from 'react';

type Loading<Props> = {
  Screen?: ComponentType<Props>;
  failure?: {error: unknown};
};

interface LoadedProps<Props> {
  loading: Loading<Props>;
  load(): Promise<Loading<Props>>;
  props: Props;
}

function Loaded<Props extends object>({
  loading,
  load,
  props,
}: LoadedProps<Props>) {
  const [{Screen, failure}, setLoading] = useState(loading);
  useEffect(() => {
    if (!Screen) {
      load().then(setLoading);
    }
  }, [Screen, load]);
  if (failure) {
    throw failure.error;
  }
  return Screen ? <Screen {...props} /> : null;
}

/**
 * A screen whose code runs when it is first opened, and not at the start.
 * React's `lazy` would hold it back for 300 ms, and never tries again.
 */
export function onFirstUse<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
) {
  let loading: Loading<Props> = {};
  const load = (): Promise<Loading<Props>> =>
    importScreen().then(
      Screen => (loading = {Screen}),
      error => ({failure: {error}}),
    );
  return Object.assign(
    (props: Props) => <Loaded loading={loading} load={load} props={props} />,
    {preload: load},
  );
}
