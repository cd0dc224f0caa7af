import type {IsoDate} from '../../../model/basics';
import {endsIn, oneOf, re, rule} from '../patterns';
import {AS_TEXT, type Reading, type Rule, type Scene} from '../types';
import {calendarDate, DAY_PART, toDayPart} from './dayWords';

export const LEAD =
  oneOf(`due_on due_by due by on starting_on starting_from starting
  bis_zum bis_spae?testens bis ab_dem ab am fae?llig_am fae?llig`);

/** After these a day is what the task is about: "slides for Monday". */
const ABOUT_A_DAY = endsIn(`for from of about since until till to before after
  last past previous the a an my our every each other than black good cyber
  easter palm ash first second third usa fue?r von vom seit vor nach auf ue?ber
  als letzte[nrm]? vorige[nrm]? vergangene[nrm]? der den dem des das ein
  eine[nm] gute[nrm] schoe?ne[nrm] frue?hen jede[nrm] ersten zweiten dritten
  zum im gestern`);
const NUMBERED = endsIn(re`chapter section version v release page verse ayah
  exercise room kapitel abschnitt seite vers aufgabe ue?bung punkt raum nr\.?`);

export type Day = Partial<Reading> & {date: IsoDate | undefined};

/** Adds what every date may have: a preposition, and a part of the day. */
export function dateRule(
  source: string,
  read: (
    groups: readonly (string | undefined)[],
    scene: Scene & {lead: string | undefined; from: IsoDate},
  ) => Day | typeof AS_TEXT | null,
): Rule {
  const whole = `(?:(${LEAD}) )?(?:${source})(?:(?: (?:in the |am )?|(?=[mvnaf]))(${DAY_PART}))?`;
  return rule(whole, ([lead, ...groups], scene) => {
    const day = read(groups, {
      ...scene,
      lead,
      from: calendarDate(scene.context),
    });
    if (day === null || day === AS_TEXT) {
      return day;
    }
    const {date, ...rest} = day;
    const isTopic =
      lead === undefined &&
      (ABOUT_A_DAY.test(scene.before) || NUMBERED.test(scene.before));
    if (date === undefined || isTopic) {
      return AS_TEXT;
    }
    const dayPart = toDayPart(groups[groups.length - 1]);
    return {kind: 'date', fields: {date}, dayPart, ...rest};
  });
}
