import type {CoreServices} from '../core';
import {openCompanionLink} from './companion';

export function createCompanionServices(_core: CoreServices) {
  return {companion: openCompanionLink()};
}
