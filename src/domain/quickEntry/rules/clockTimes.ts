import {
  cued,
  beginsWith,
  endsIn,
  mentions,
  oneOf,
  re,
  refusalRule,
  rule,
} from '../patterns';
import {
  AS_TEXT,
  refusal,
  type Family,
  type Position,
  type Rule,
  type Scene,
} from '../phrase';
import {COUNT, TIME_UNIT, toNumber} from './amounts';
import {isNumbered} from './dateRule';
import {
  AT,
  CLOCK,
  fixedAt,
  HALF_DAY,
  HOUR,
  isNearScripture,
  isTwelveHour,
  MARK,
  minutesOf,
  spoken,
} from './hours';

/** After these a time is what the task is about: "the 9am train". */
const isAboutATime = endsIn(`to for of than the a my our on auf fue?r von der
  die den dem das zum`);
const isAboutANumber = endsIn(
  'look(?:ing)? stop(?:ped)? set keep cap priced? sell',
);
const precedesAUnit = beginsWith(`kg kilo euro prozent grad cm meter seiten tage
  wochen punkte monate jahre`);
/** German verbs whose object follows "um". */
const takesUm = mentions(`erhoe?hen senken kue?rzen verlae?ngern reduzieren
  verschieben bewerben bitten kue?mmern`);
const isAboutMoney = mentions(`pay owes? transfer send refund give donate
  (?:be)?zahlen ue?berweisen spenden`);
export const NO_LENGTH = re`(?! ?${TIME_UNIT}\b)`;

/** Where a time with no "pm" or "Uhr" must stand. Null if it is a mere number. */
function positionOf(
  [at, hour = '', minutes]: readonly (string | undefined)[],
  scene: Scene,
): Position | undefined | null {
  const hasColon = scene.typed.includes(':');
  if (!at) {
    if (!/^\d/.test(hour) || isNumbered(scene.before)) {
      return null;
    }
    if (!hasColon) {
      if (isNearScripture(scene)) {
        return null;
      }
      const isRound = Number(minutes) % 15 === 0 && !isAboutMoney(scene);
      return isRound ? 'day' : 'edgeAfterDay';
    }
    // No verse has the number 00.
    if (minutes !== '00' && isNearScripture(scene)) {
      return Number(minutes) % 15 === 0 ? 'edgeAfterDay' : null;
    }
    if (Number(minutes) % 5 !== 0) {
      return 'day';
    }
    // German joins a time to the thing that it names: "10:00-Termin".
    return scene.context.locale === 'de' && Number(hour) >= 7
      ? undefined
      : 'edgeOrDay';
  }
  if (hasColon) {
    return undefined;
  }
  if (/^(?:from|ab)/.test(at)) {
    return 'edgeAfterDay';
  }
  if (isAboutANumber(scene.before) || precedesAUnit(scene.after)) {
    return null;
  }
  if (!/um |gegen/.test(at)) {
    return scene.before === '' ? undefined : 'edgeOrDay';
  }
  return takesUm(scene) ? null : undefined;
}

const readTime: Rule['read'] = (groups, scene) => {
  const [at, hour = '', minutes, mark] = groups;
  const isWord = !/^\d/.test(hour);
  if (/^(?:eine|a )/.test(hour) || (hour === 'ein' && !mark)) {
    return null;
  }
  let needs = mark ? undefined : positionOf(groups, scene);
  if (needs === null) {
    return null;
  }
  const time = minutesOf(hour, minutes, mark);
  if (time === undefined) {
    return at && (mark || scene.typed.includes(':')) ? refusal('time') : null;
  }
  if (!at && isAboutATime(scene.before)) {
    return mark || minutes ? AS_TEXT : null;
  }
  if (mark === 'a' || mark === 'p' || (isWord && mark === 'uhr' && !at)) {
    // "Room 4a" is far likelier than four in the morning.
    needs = at ? 'edge' : 'edgeAfterDay';
  } else if (
    mark === 'am' &&
    scene.context.locale === 'de' &&
    / am$/i.test(scene.typed)
  ) {
    needs = 'edge';
  }
  const twelveHour = isTwelveHour(hour, mark);
  return fixedAt(twelveHour ? spoken(time, scene) : time, {needs, twelveHour});
};

function readDigits(
  hour = '',
  minutes: string | undefined,
  needs: Position | undefined,
  scene: Scene,
) {
  const time = minutesOf(hour, minutes);
  const twelveHour = isTwelveHour(hour);
  return time === undefined
    ? null
    : fixedAt(twelveHour ? spoken(time, scene) : time, {needs, twelveHour});
}

export const CLOCK_TIMES: Family = {
  cue: /\d|@|\b(?:at|um|gegen) |clock|uhr/,
  rules: [
    rule(`(${AT})?${CLOCK}${NO_LENGTH}(?: sharp)?`, readTime),
    cued(
      /\d ?h|uhr/,
      rule(
        re`(?:um |gegen |ab |at |(?=\d+ uhr))(\d{1,2})(?: uhr | ?h|:(?=\d\d ?h))([0-5]\d)?(?: ?h)?${NO_LENGTH}`,
        ([hour, minutes], scene) =>
          readDigits(hour, minutes, 'edgeOrDay', scene),
      ),
    ),
    // "Montag 9h" and "14h30" are hours of the day; few tasks last that long.
    cued(
      /\d ?h/,
      rule(
        re`([7-9]|1\d|2[0-3])(?: ?h|h([0-5]\d)|:([0-5]\d) ?h)`,
        ([hour, minutes, afterColon], scene) =>
          scene.context.locale === 'de'
            ? readDigits(
                hour,
                minutes ?? afterColon,
                Number(hour) > 10 ? 'edgeOrDay' : 'day',
                scene,
              )
            : null,
      ),
    ),
    cued(
      /\d{3}/,
      rule(
        re`(at |@ ?|um )?([01]?\d|2[0-3])([0-5][05])(?: ?(hrs|hours|h|uhr|[ap]m))?`,
        ([at, hour = '', minutes, mark], scene) => {
          if (mark === 'am' || mark === 'pm') {
            return readTime([at, hour, minutes, mark], scene);
          }
          return at || hour.length === 2
            ? readDigits(hour, minutes, at ? 'edge' : 'edgeAfterDay', scene)
            : null;
        },
      ),
    ),
    cued(
      / (?:utc|gmt|[a-z]{1,3}[tz])\b/,
      refusalRule(
        'time',
        `${AT}?${CLOCK} ${oneOf('utc gmt [ecmp][sd]t cet cest bst mez mesz')}`,
      ),
    ),
  ],
};

const QUARTER = oneOf('(?:a_)?quarter viertel');
const PAST = oneOf('past after nach');
const TO = oneOf('to till? vor');

export const SPOKEN_TIMES: Family = {
  cue: /hal[fb] |quarter|viertel| (?:past|to|nach|vor) |noon|mid[dn]|mitternacht|teen|ty\b|five/,
  rules: [
    rule(
      re`(${AT})?(?:(${QUARTER}|half|${COUNT}) (?:(${PAST})|${TO}) )?(?:(half|halb|(?:drei ?)?viertel) )?(${HOUR})(?: ?(${MARK}))?${NO_LENGTH}`,
      ([at, amount, past, fraction, hour = '', mark], scene) => {
        const full = minutesOf(hour, '0', mark);
        const isNamed =
          fraction ?? (/half|quarter|viertel/.test(amount ?? '') || undefined);
        const step = !amount
          ? 0
          : amount === 'half'
            ? 30
            : /quarter|viertel/.test(amount)
              ? 15
              : toNumber(amount);
        // "At 5 to 6" is a range.
        const isCounted =
          at &&
          amount &&
          step % 5 === 0 &&
          step <= 25 &&
          !(/^\d/.test(amount) && / to /.test(scene.typed));
        if (
          full === undefined ||
          !(isNamed || isCounted) ||
          /^(?:eine|a )/.test(hour)
        ) {
          return null;
        }
        const shift =
          {half: 30, halb: -30, viertel: -45}[fraction ?? ''] ??
          (fraction ? -15 : 0);
        const time = full + shift + (past ? step : -step);
        const twelveHour = isTwelveHour(hour, mark);
        return fixedAt(twelveHour ? spoken(time, scene) : time, {
          twelveHour,
          needs: at ? undefined : 'edgeOrDay',
        });
      },
    ),
    rule(
      `${AT}(${HOUR})[ -](fifteen|thirty|forty[ -]?five)(?: ?(${MARK}))?`,
      ([hour, minutes, mark], scene) =>
        readTime(['at ', hour, String(toNumber(minutes)), mark], scene),
    ),
    rule(
      '(at |um |@ ?|around )?(?:12 )?(?:noon|midday|(midnight|mitternacht))',
      ([at, night], {before}) =>
        !at && isAboutATime(before)
          ? null
          : fixedAt(night ? 0 : HALF_DAY, {
              dayPart: night ? 'night' : undefined,
              needs: at ? undefined : 'edgeAfterDay',
            }),
    ),
  ],
};
