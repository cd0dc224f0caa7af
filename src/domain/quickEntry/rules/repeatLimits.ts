import {dateSchema} from '../../../model/basics';
import {addDays} from '../../time/dates';
import {oneOf, re, refusalRule, rule} from '../patterns';
import type {Family} from '../phrase';
import {COUNT, toNumber} from './amounts';
import {MONTH} from './dayWords';
import {PERIOD, periodLater, toPeriod} from './periods';

const RAMADAN = oneOf('rama(?:dh?|z|th)aa?n ramzaa?n');

export const REPEAT_LIMITS: Family = {
  cue: /ram[az]|\b(?:for|fue?r|lang|until|till?|bis|except|ausser|times)\b|mal\b/,
  rules: [
    rule(
      `(?:only |nur )?${oneOf('in during throughout of im wae?hrend(?:_des)?')} (?:the month of )?${RAMADAN}s?(?: only)?|${RAMADAN} only`,
      (_, {typed}) => ({
        kind: 'recurrence',
        fields: {ramadanOnly: true},
        implies: 'daily',
        alone: /^of/i.test(typed) ? 'text' : 'date',
      }),
    ),
    rule(
      `(?:for (?:the next )?|fue?r (?:die nae?chsten )?)(${COUNT}) (${PERIOD})|(${COUNT}) (${PERIOD}) lang`,
      ([count, unit, countFirst, unitFirst]) => ({
        kind: 'until',
        fields: {},
        alone: 'text',
        endFrom(start) {
          const period = toPeriod(
            toNumber(count ?? countFirst),
            unit ?? unitFirst,
          );
          return dateSchema.safeParse(addDays(periodLater(start, period), -1))
            .data;
        },
      }),
    ),
    refusalRule('repeat', `${COUNT} ?(?:times|mal)`, {
      alone: 'text',
      needs: 'edgeAfterDay',
    }),
    // These days follow the moon's sighting.
    refusalRule(
      'date',
      re`(?:on |in |during |am )?(?:the )?(?:\d{1,2}(?:st|nd|rd|th|\.)(?: night)?|(?:last|first) ${COUNT} (?:nights|days))(?: of)? ${RAMADAN}`,
      {needs: 'edge'},
    ),
    // These ends are not one date, or follow the moon's sighting.
    refusalRule(
      'repeat',
      `(?:until|till?|bis(?: zum| zu)?) (?:(?:the )?end of |ende (?:des )?)?(?:${RAMADAN}|${MONTH}|${oneOf('eid bayram zuckerfest easter ostern christmas weihnachten (?:the_)?summer sommer')})`,
      {alone: 'text'},
    ),
    refusalRule(
      'repeat',
      `(?:except|ausser) (?:in |during |im |on |an )?(?:${RAMADAN}|${oneOf('(?:public_|bank_|school_)?holidays feiertagen? den_ferien')})`,
      {alone: 'text'},
    ),
  ],
};
