import type {CoreServices} from '../core';

export function createCompanionServices(_core: CoreServices) {
  return {};
}
