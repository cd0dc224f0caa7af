import {account} from './account';
import {backup} from './backup';
import {calendar} from './calendar';
import {common} from './common';
import {companion} from './companion';
import {editor} from './editor';
import {insights} from './insights';
import {mosque} from './mosque';
import {paywall} from './paywall';
import {places} from './places';
import {practices} from './practices';
import {projects} from './projects';
import {recovery} from './recovery';
import {reminders} from './reminders';
import {review} from './review';
import {search} from './search';
import {settings} from './settings';
import {setup} from './setup';
import {sharing} from './sharing';
import {sheetProblems} from './sheetProblems';
import {time} from './time';
import {timetable} from './timetable';
import {today} from './today';
import {workCalendar} from './workCalendar';

export const en = {
  ...account,
  ...backup,
  ...calendar,
  ...common,
  ...companion,
  ...editor,
  ...insights,
  ...mosque,
  ...paywall,
  ...places,
  ...practices,
  ...projects,
  ...recovery,
  ...reminders,
  ...review,
  ...search,
  ...settings,
  ...setup,
  ...sharing,
  ...sheetProblems,
  ...time,
  ...timetable,
  ...today,
  ...workCalendar,
};
