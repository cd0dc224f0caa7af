import type {CoreServices} from '../core';

export function createCloudServices(_core: CoreServices) {
  return {};
}
