import {mentions, re, rule} from '../patterns';
import {
  AS_TEXT,
  refusal,
  type Family,
  type Position,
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
    start = spoken(start, scene);
  }
  const cycle =
    isTwelveHour(endHour, endMark) && (start < 19 * 60 || isOpen)
      ? HALF_DAY
      : 2 * HALF_DAY;
  const durationMin = (end - start + 4 * HALF_DAY) % cycle;
  let needs: Position | undefined;
  if (!isMarked && !(lead && hasMinutes)) {
    needs =
      (lead || hasMinutes) && !isNearScripture(scene) ? 'edgeOrDay' : 'day';
  }
  if (!isValidDuration(durationMin)) {
    return isMarked || hasColons ? refusal('duration') : AS_TEXT;
  }
  const reading = fixedAt(start, {
    needs,
    twelveHour: isOpen && !isMeridiem(endMark),
  });
  return {...reading, fields: {...reading.fields, durationMin}};
};

export const CLOCK_RANGES: Family = {
  cue: /\d.*\d|noon|midday|\b(?:from|von|between|zwischen) /,
  rules: [
    rule(
      re`(${AT}|von |between |zwischen )?(halb )?${CLOCK}( ?- ?| (?:to|until|till?|bis|and|und|or|oder|&) (?:at |um )?)(halb )?${CLOCK}(?! ?${TIME_UNIT}\b)`,
      readRange,
    ),
  ],
};
