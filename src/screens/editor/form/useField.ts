import {useEffect, useState, useSyncExternalStore} from 'react';
import type {Form, FormValues} from './createForm';

export interface FieldProps {
  form: Form;
}

/** One value of the form. `select` must not make a new object. */
export function useField<T>(form: Form, select: (values: FormValues) => T): T {
  return useSyncExternalStore(form.subscribe, () => select(form.get()));
}

/** Too short to notice, and long enough for a key to show first. */
const SOON_MS = 80;

/** All values, a moment after they change. For what would slow each key. */
export function useValuesSoon(form: Form): FormValues {
  const [values, setValues] = useState(form.get);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function soon() {
      timer =
        timer ??
        setTimeout(() => {
          timer = undefined;
          setValues(form.get());
        }, SOON_MS);
    }
    const stop = form.subscribe(soon);
    soon();
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [form]);
  return values;
}
