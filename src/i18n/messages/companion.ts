import {defineMessages} from '../defineMessages';

export const companion = defineMessages({}, {});
