import {defineMessages} from '../../defineMessages';
import {account} from './account';
import {sharing} from './sharing';

export const cloud = defineMessages(
  {...account.en, ...sharing.en},
  {...account.de, ...sharing.de},
);
