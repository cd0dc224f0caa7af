import {defineMessages} from '../defineMessages';

export const worship = defineMessages({}, {});
