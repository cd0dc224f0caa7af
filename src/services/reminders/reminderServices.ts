import type {CoreServices} from '../core';
import {createNotifier} from './notifier';

export function createReminderServices(_core: CoreServices) {
  return {notifier: createNotifier()};
}
