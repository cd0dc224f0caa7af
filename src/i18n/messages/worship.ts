import {defineMessages} from '../defineMessages';
import {practiceMessages} from './worship/practices';
import {reminderMessages} from './worship/reminders';
import {reviewMessages} from './worship/review';

export const worship = defineMessages(
  {...practiceMessages.en, ...reminderMessages.en, ...reviewMessages.en},
  {...practiceMessages.de, ...reminderMessages.de, ...reviewMessages.de},
);
