import {defineMessages} from '../defineMessages';

export const cloud = defineMessages({}, {});
