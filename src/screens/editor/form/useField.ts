import {useSyncExternalStore} from 'react';
import type {Form, FormValues} from './createForm';

export interface FieldProps {
  form: Form;
}

/** One value of the form. `select` must not make a new object. */
export function useField<T>(form: Form, select: (values: FormValues) => T): T {
  return useSyncExternalStore(form.subscribe, () => select(form.get()));
}
