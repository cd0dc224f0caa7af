import {applyStagedValues} from '../../services/stagedValues';
import {servicesOf, type AppStore} from '../index';

/** Completes an import that a kill cut short. It precedes loading the settings. */
export const finishImport = (store: AppStore) =>
  applyStagedValues(servicesOf(store));
