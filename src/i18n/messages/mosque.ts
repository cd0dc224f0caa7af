import {defineMessages} from '../defineMessages';

export const mosque = defineMessages({}, {});
