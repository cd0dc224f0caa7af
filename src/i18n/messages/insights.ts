import {defineMessages} from '../defineMessages';

export const insights = defineMessages({}, {});
