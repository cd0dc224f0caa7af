import type {CoreServices} from '../core';
import {createLocalBilling} from './localBilling';

export function createBillingServices({storage}: CoreServices) {
  return {billing: createLocalBilling(storage)};
}
