import type {CoreServices} from '../core';

export function createReminderServices(_core: CoreServices) {
  return {};
}
