import type {Instant, IsoDate} from '../../model/basics';
import {create, patch, remove, type Change} from '../../model/change';
import {NEW_PLACEMENT} from '../../model/placement';
import type {Repeat} from '../../model/repeat';
import type {Task} from '../../model/task';
import {addDays, startOfWeek} from '../time/dates';
import {changedParts, passOn, type Content, type Difference} from './passOn';
import {nextInPattern, samePace} from './pattern';
import {itemIdIn, itemKey, ruleAt, type RuleView} from './rules';

const MONDAY = 1;

type Placing = Pick<
  Task,
  'id' | 'seriesId' | 'date' | 'untilDate' | 'repeat' | 'editedAt' | 'notBefore'
>;

export function ruleOf({task, checklist}: Content, placing: Placing): RuleView {
  return {
    task: {
      ...task,
      ...NEW_PLACEMENT,
      ...placing,
      later: false,
      status: 'open',
      completedAt: null,
      completedBy: null,
      doneAt: null,
      occurrenceDate: null,
      ownTiming: null,
      carriesOver: false,
    },
    checklist: checklist.map((item, order) => ({
      id: itemIdIn(placing.id, item),
      taskId: placing.id,
      text: item.text,
      done: false,
      order,
    })),
  };
}

export const createRule = ({task, checklist}: RuleView): Change[] => [
  create('task', task),
  ...checklist.map(item => create('checklistItem', item)),
];

export function endRulesBefore(
  rules: readonly RuleView[],
  cut: IsoDate,
): Change[] {
  return rules
    .filter(({task}) => task.untilDate === null || task.untilDate >= cut)
    .flatMap(({task, checklist}) =>
      task.date < cut
        ? [patch('task', task.id, {untilDate: addDays(cut, -1)})]
        : [
            remove('task', task.id),
            ...checklist.map(item => remove('checklistItem', item.id)),
          ],
    );
}

/** Days on which one rule holds. */
export interface Stretch {
  from: IsoDate;
  until: IsoDate | null;
  rule: RuleView;
  /** Whether the edit gives it other dates. */
  redated?: boolean;
}

/** What is left of a series from a date on, in order. */
export function stretchesFrom(rules: readonly RuleView[], from: IsoDate) {
  const bounds = rules.flatMap(({task: {date, untilDate}}) =>
    untilDate ? [date, addDays(untilDate, 1)] : [date],
  );
  const edges = [...new Set([from, ...bounds])]
    .filter(edge => edge >= from)
    .sort();
  return edges.flatMap((edge, at): Stretch[] => {
    const rule = ruleAt(rules, edge);
    const next = edges[at + 1];
    return rule
      ? [{from: edge, until: next ? addDays(next, -1) : null, rule}]
      : [];
  });
}

/** New dates for a series. */
export interface Rescheduling {
  repeat: Repeat;
  start: IsoDate;
  /** False if the repeat only follows a moved date, which leaves later rules of another pace alone. */
  chosen: boolean;
}

export interface Revision {
  difference: Difference;
  rescheduling: Rescheduling | null;
  end: IsoDate | null;
  now: Instant;
  newId(): string;
}

function stamped(old: RuleView, next: Content, names: string[], now: Instant) {
  const texts = (content: Content) =>
    new Map(content.checklist.map(item => [itemKey(item), item.text]));
  const [was, is] = [texts(old), texts(next)];
  const items = [...was.keys(), ...is.keys()].filter(
    key => was.get(key) !== is.get(key),
  );
  const editedAt = {...old.task.editedAt};
  for (const name of [...names, ...items]) {
    editedAt[name] = Math.max(now, (editedAt[name] ?? 0) + 1);
  }
  return editedAt;
}

/** The stretches with their new dates. Each rule's `date` is where its count starts. */
function redate(
  stretches: readonly Stretch[],
  {repeat, start, chosen}: Rescheduling,
): Stretch[] {
  const moved = stretches.map((stretch, at): Stretch => {
    const {task} = stretch.rule;
    const keepsPace = samePace(task.repeat, repeat);
    if (!chosen && !keepsPace) {
      return {...stretch, from: stretch.from > start ? stretch.from : start};
    }
    // A week keeps what was set for it, whichever day it now falls on.
    const weekly = repeat.unit === 'week' && repeat.weekdays.length === 1;
    const from =
      weekly && keepsPace ? startOfWeek(stretch.from, MONDAY) : stretch.from;
    return {
      ...stretch,
      from: at > 0 && from > start ? from : start,
      rule: {...stretch.rule, task: {...task, repeat, date: start}},
      redated: true,
    };
  });
  return moved.map((stretch, at) => {
    const next = moved[at + 1];
    return next?.redated
      ? {...stretch, until: addDays(next.from, -1)}
      : stretch;
  });
}

/**
 * The rules that take the place of these stretches. A rule's fields are never
 * edited in its row: if another device has split that rule meanwhile, only a
 * new rule overlaps both of its parts, and so is merged with both.
 */
export function revisedRules(
  stretches: readonly Stretch[],
  {difference, rescheduling, end, now, newId}: Revision,
): RuleView[] {
  const parts = changedParts(difference);
  const {after} = difference;
  const dated = rescheduling ? redate(stretches, rescheduling) : stretches;

  return dated.flatMap(({rule, from, until, redated}, at) => {
    const old = rule.task;
    const {repeat} = old;
    const ownEnd = at < dated.length - 1 ? until : null;
    const untilDate = ownEnd && (!end || ownEnd < end) ? ownEnd : end;
    const date = repeat && nextInPattern(repeat, old.date, from);
    if (!date || (untilDate && date > untilDate)) {
      return [];
    }
    const content = passOn(difference, rule);
    const names = redated ? [...parts, 'repeat'] : parts;
    const sameDay = [after.task, old].find(task => task.date === date);
    return ruleOf(content, {
      id: newId(),
      seriesId: old.seriesId ?? old.id,
      date,
      untilDate,
      repeat,
      editedAt: stamped(rule, content, names, now),
      notBefore: sameDay?.notBefore ?? null,
    });
  });
}
