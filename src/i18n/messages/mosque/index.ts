import {defineMessages} from '../../defineMessages';
import {choosing} from './choosing';
import {problems} from './problems';
import {timetable} from './timetable';

export const mosque = defineMessages(
  {...choosing.en, ...timetable.en, ...problems.en},
  {...choosing.de, ...timetable.de, ...problems.de},
);
