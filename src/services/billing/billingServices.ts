import type {CoreServices} from '../core';

export function createBillingServices(_core: CoreServices) {
  return {};
}
