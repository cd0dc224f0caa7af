import {defineMessages} from '../../defineMessages';
import {calendar} from './calendar';
import {projects} from './projects';
import {search} from './search';

export const organize = defineMessages(
  {...projects.en, ...search.en, ...calendar.en},
  {...projects.de, ...search.de, ...calendar.de},
);
