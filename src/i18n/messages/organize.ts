import {defineMessages} from '../defineMessages';

export const organize = defineMessages({}, {});
