import {DAY, HOUR} from '../../time/dates';

/** An event from its lines, parted by " | ". */
const eventOf = lines =>
  ['BEGIN:VEVENT', ...lines.split(' | '), 'END:VEVENT'].join('\r\n');

export const calendarOf = (events, head = []) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...head,
    ...events.map(eventOf),
    'END:VCALENDAR',
    '',
  ].join('\r\n');

export const stampOf = instant =>
  new Date(instant).toISOString().replace(/[-:]|\.000/g, '');

/** Meetings at even steps through the ten years around 2027. */
export function manyEvents(count) {
  const first = Date.UTC(2022, 0, 1, 7);
  const events = Array.from({length: count}, (_, at) => {
    const start =
      first + Math.floor((at * 3652) / count) * DAY + (at % 9) * HOUR;
    const wall = instant => stampOf(instant).slice(0, -1);
    return [
      `UID:${at}@example.org`,
      `SUMMARY:Meeting ${at}`,
      `DTSTART;TZID=Europe/Berlin:${wall(start)}`,
      `DTEND;TZID=Europe/Berlin:${wall(start + HOUR / 2)}`,
      `DESCRIPTION:${'Agenda and how to join. '.repeat(12)}`,
    ].join(' | ');
  });
  return calendarOf(events);
}
