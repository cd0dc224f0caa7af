import {dateSchema, type IsoDate} from '../../../model/basics';
import {endsIn, oneOf, re, rule} from '../patterns';
import {AS_TEXT, refusal, type Reading, type Rule, type Scene} from '../phrase';
import {calendarDate, DAY_PART, toDayPart} from './dayWords';

const START = oneOf(`start(?:ing|s)?(?:_on|_from)? beginning(?:_on)? as_of from
  ab(?:_dem)? vom von beginnend(?:_am)?`);
const END = oneOf(`(?:up_)?(?:un)?till? through thru end(?:ing|s)(?:_on)?
  bis(?:_zum|_spae?testens|_einschliesslich)? endet_am`);
const ON =
  oneOf(`due(?:_on|_by)? deadline:? by(?:_latest)? on am fae?llig(?:_am)?
  spae?testens(?:_am)? sometime irgendwann later spae?ter first_thing early`);
/** These open a series' bounds, but with no series a topic: "notes from today". */
const ONLY_OF_A_SERIES = /^(?:from|vo[mn]|up |until|til|thr|end)/;

/** After these a day is what the task is about: "slides for Monday". */
const isAboutADay = endsIn(`for of about since to before after last past
  previous the a an my our every each other than with i we black good happy cyber
  easter palm ash first second third usa fue?r seit vor nach auf ue?ber als mit
  letzte[nrm]? vorige[nrm]? vergangene[nrm]? der den dem des das ein eine[nm]
  gute[nrm] schoe?ne[nrm] frue?hen jede[nrm] ersten zweiten dritten zum im
  gestern`);
export const isNumbered = endsIn(re`chapters? sections? version v release pages?
  pp?\.? verses? aya[ht] exercises? questions? slides? lessons? room size ages?
  kapitel abschnitt seiten? verse? aufgaben? ue?bung(?:en)? punkt raum nr\.?`);

/** An undefined date is past, or does not exist. */
export type Day = Partial<Reading> & {date: IsoDate | undefined};
export type DayScene = Scene & {lead: string | undefined; from: IsoDate};

/** Adds what every date may have: a preposition, and a part of the day. */
export function dateRule(
  source: string,
  read: (
    groups: readonly (string | undefined)[],
    scene: DayScene,
  ) => Day | typeof AS_TEXT | null,
): Rule {
  const whole = `(?:(?:(${START})|(${END})|(${ON})) )?(?:${source})(?:(?: (?:in the |am )?|(?=[mvnaf]))(${DAY_PART}))?`;
  return rule(whole, ([start, end, on, ...groups], scene) => {
    const lead = start ?? end ?? on;
    const readFrom = (from: IsoDate) => read(groups, {...scene, lead, from});
    const day = readFrom(calendarDate(scene.context));
    if (day === null || day === AS_TEXT) {
      return day;
    }
    if (lead === undefined && isNumbered(scene.before)) {
      return AS_TEXT;
    }
    const {date, ...rest} = day;
    const place: Partial<Reading> = {
      needs:
        lead === undefined && isAboutADay(scene.before) ? 'range' : day.needs,
      alone:
        day.alone ?? (ONLY_OF_A_SERIES.test(lead ?? '') ? 'text' : undefined),
      bound: start ? 'start' : end ? 'end' : undefined,
    };
    if (date === undefined || !dateSchema.safeParse(date).success) {
      return refusal('date', place);
    }
    return {
      kind: 'date',
      fields: {date},
      dayPart:
        toDayPart(groups.at(-1)) ??
        (on === 'first thing' ? 'morning' : undefined),
      endFrom(first) {
        const later = readFrom(first);
        return later === AS_TEXT ? undefined : later?.date;
      },
      ...rest,
      ...place,
    };
  });
}
