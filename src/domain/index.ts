export {calculateDay} from './prayer/calculate';
export {readQuickEntry} from './quickEntry/readQuickEntry';
export {readTimetable} from './timetable/readTimetable';
export {readCalendar} from './workCalendar/readCalendar';
