import {cued, mentions, re, rule} from '../patterns';
import {
  AS_TEXT,
  refusal,
  type Family,
  type Position,
  type Reading,
  type Rule,
} from '../phrase';
import {TIME_UNIT} from './amounts';
import {isNumbered} from './dateRule';
import {isValidDuration} from './durations';
import {
  AT,
  CLOCK,
  fixedAt,
  HALF_DAY,
  isMeridiem,
  isNearScripture,
  isTwelveHour,
  minutesOf,
  spoken,
} from './hours';

/** "Move the call from 3 to 4" names no time for the moving. */
export const isAboutAChange = mentions(`move change reschedule shift_the switch
  increase raise reduce count verschieben verlegen ae?ndern erhoe?hen senken`);

/** Beside these, "6-2" is hours and not a score. */
const isAboutWorkingHours =
  mentions(re`shifts? work(?:ing)? overtime earl(?:y|ies)
  lates? nights \w*schicht \w*dienst arbeit(?:en)? \w*meeting \w*termin
  besprechung telko workshop schulung call`);

/** "Sleep 8-3" follows a night shift, where "sleep at 8" is an early night. */
const isAboutSleep = mentions('sleep schlafen');
const DAY_SLEEP_HOURS = [7, 8];

function stretch(start: number, durationMin: number, more: Partial<Reading>) {
  const reading = fixedAt(start, more);
  return {...reading, fields: {...reading.fields, durationMin}};
}

const readRange: Rule['read'] = (groups, scene) => {
  const [
    lead = '',
    half,
    hour,
    minutes,
    mark,
    link = '',
    endHalf,
    endHour,
    endMinutes,
    endMark,
  ] = groups;
  const isMarked = Boolean(mark ?? endMark);
  const hasColons = /:.*:/.test(scene.typed);
  // Counts go up and scores stay low, so "12-6" and "9-5" are hours.
  const crossesNoon =
    Number(hour) >= 6 &&
    Number(hour) <= 12 &&
    Number(endHour) >= 1 &&
    Number(endHour) < Number(hour);
  const isLikely =
    Boolean(lead) ||
    /til/.test(link) ||
    crossesNoon ||
    isAboutWorkingHours(scene);
  const hasMinutes = Boolean(minutes ?? endMinutes ?? half ?? endHalf);
  let start = minutesOf(hour, half ? '-30' : minutes, mark);
  const end = minutesOf(endHour, endHalf ? '-30' : endMinutes, endMark);
  if (start === undefined || end === undefined) {
    return null;
  }
  if (
    isAboutAChange(scene) ||
    (!isMarked && isNumbered(scene.before)) ||
    (!isMarked &&
      !lead &&
      isNearScripture(scene) &&
      (!hasMinutes || (start + end) % 15 !== 0))
  ) {
    return AS_TEXT;
  }
  const isList = /and|und|or|oder|&/.test(link) && !/^(?:betw|zwi)/.test(lead);
  if (isList) {
    return isMarked || hasColons || /^(?:at|um)/.test(lead)
      ? refusal('time', {needs: isMarked ? undefined : 'edge'})
      : null;
  }

  const isOpen = isTwelveHour(hour, mark);
  if (isOpen && isMeridiem(endMark)) {
    // "2-3pm" and "11-1pm": the latest such hour before the end.
    start = end - ((end - start + 2 * HALF_DAY) % HALF_DAY);
  } else if (isOpen && end < 13 * 60) {
    const isDaySleep =
      DAY_SLEEP_HOURS.includes(Math.floor(start / 60)) && isAboutSleep(scene);
    start = isDaySleep ? start : spoken(start, scene);
  }
  const cycle =
    isTwelveHour(endHour, endMark) && (start < 19 * 60 || isOpen)
      ? HALF_DAY
      : 2 * HALF_DAY;
  const durationMin = (end - start + 4 * HALF_DAY) % cycle;
  let needs: Position | undefined;
  if (!isMarked && !(lead && hasMinutes)) {
    needs =
      (isLikely || hasMinutes) && !isNearScripture(scene) ? 'edgeOrDay' : 'day';
  }
  if (!isValidDuration(durationMin)) {
    if (isMarked || hasColons) {
      return refusal('duration');
    }
    return hasMinutes ? refusal('duration', {needs}) : AS_TEXT;
  }
  return stretch(start, durationMin, {
    needs,
    twelveHour: isOpen && !isMeridiem(endMark),
  });
};

const TO = ' ?- ?| (?:to|until|till?|bis) ';
const FOUR_DIGITS = re`([01]\d|2[0-4])(00|15|30|45)`;

export const CLOCK_RANGES: Family = {
  cue: /\d.*\d|noon|midday|midnight|mitternacht|\b(?:from|von|between|zwischen) /,
  rules: [
    rule(
      re`(${AT}|von |between |zwischen )?(halb )?${CLOCK}( ?- ?| (?:to|until|till?|bis|and|und|or|oder|&) (?:at |um )?)(halb )?${CLOCK}(?! ?${TIME_UNIT}\b)`,
      readRange,
    ),
    cued(
      /midnight|mitternacht/,
      rule(
        `(${AT}|von )?(halb )?${CLOCK}(${TO})(?:midnight|mitternacht)`,
        (groups, scene) =>
          readRange([...groups, undefined, '12', undefined, 'am'], scene),
      ),
    ),
    // As rotas write it. With no leading zero it may be years: "1900-1945".
    cued(
      /\d{4}/,
      rule(
        `(?:from |von )?${FOUR_DIGITS}(?:${TO})${FOUR_DIGITS}(?: ?(?:hrs|h|uhr))?`,
        ([hour, minutes, endHour, endMinutes], scene) => {
          const start = minutesOf(hour, minutes) ?? 0;
          const end = minutesOf(endHour, endMinutes) ?? 0;
          const durationMin = (end - start + 2 * HALF_DAY) % (2 * HALF_DAY);
          const isSure = /\b0/.test(scene.typed) || isAboutWorkingHours(scene);
          const needs = isSure ? 'edgeOrDay' : 'day';
          return isValidDuration(durationMin)
            ? stretch(start, durationMin, {needs})
            : refusal('duration', {needs});
        },
      ),
    ),
  ],
};
