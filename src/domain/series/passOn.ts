import type {Task} from '../../model/task';
import {differences, pick} from '../fields';
import type {DraftItem} from '../tasks/draft';
import {PARTS, PART_NAMES, itemKey, type Part} from './rules';

/** A task with its checklist: a rule, an occurrence or a draft. */
export interface Content {
  task: Task;
  checklist: readonly DraftItem[];
}

/** What the user has just done to the occurrence on screen. */
export interface Difference {
  before: Content;
  after: Content;
}

const differIn = (part: Part, a: Task, b: Task) =>
  PARTS[part].some(field => a[field] !== b[field]);

export const changedParts = ({before, after}: Difference) =>
  PART_NAMES.filter(part => differIn(part, before.task, after.task));

/** A new offset or prayer alone fits a task that is timed in the same way. */
function fieldsFor(part: Part, target: Task, {before, after}: Difference) {
  const whole = pick(after.task, PARTS[part]);
  const timedAlike = [before.task, after.task].every(
    ({anchorMode, anchorPoint}) =>
      anchorMode === target.anchorMode && anchorPoint === target.anchorPoint,
  );
  return part === 'when' && timedAlike
    ? differences(before.task, whole)
    : whole;
}

/** Older series gave each rule's items new keys, so the text also counts. */
const counterpartIn = (items: readonly DraftItem[], item: DraftItem) =>
  items.find(each => itemKey(each) === itemKey(item)) ??
  items.find(each => each.text === item.text);

function passOnItems(
  {before, after}: Difference,
  target: readonly DraftItem[],
  isOwn: (item: DraftItem) => boolean,
): DraftItem[] {
  const edited = new Map(after.checklist.map(item => [item.id, item]));
  const idsBefore = before.checklist.map(item => item.id);
  /** The target's items, by the id that each has on screen. */
  const matches = new Map<string, DraftItem>();
  let items = [...target];
  let unmatched = target;

  for (const item of before.checklist) {
    const match = counterpartIn(unmatched, item);
    unmatched = unmatched.filter(each => each !== match);
    const text = edited.get(item.id)?.text;
    if (match && (text === item.text || isOwn(match))) {
      matches.set(item.id, match);
    } else if (match && text) {
      const reworded = {...match, text};
      items[items.indexOf(match)] = reworded;
      matches.set(item.id, reworded);
    } else if (match) {
      items = items.filter(each => each !== match);
    }
  }

  const keptIds = [...edited.keys()].filter(id => idsBefore.includes(id));
  if (keptIds.join() !== idsBefore.filter(id => edited.has(id)).join()) {
    const ordered = keptIds.flatMap(id => matches.get(id) ?? []);
    const moving = new Set(ordered);
    items = items.map(item => (moving.has(item) && ordered.shift()) || item);
  }

  const ownTexts = new Set(target.filter(isOwn).map(item => item.text));
  after.checklist.forEach(({id, text}, at) => {
    if (!idsBefore.includes(id) && !ownTexts.has(text)) {
      const next = after.checklist.slice(at).find(each => matches.has(each.id));
      const place = items.findIndex(
        each => each === matches.get(next?.id ?? ''),
      );
      items.splice(place < 0 ? items.length : place, 0, {
        id,
        text,
        done: false,
      });
    }
  });
  return items;
}

/**
 * Makes the same changes to a later rule or occurrence, and no others. What
 * sets an occurrence apart from `plain` is its own, and stays.
 */
export function passOn(
  difference: Difference,
  target: Content,
  plain: Content = target,
): Content {
  const fields = changedParts(difference)
    .filter(part => !differIn(part, target.task, plain.task))
    .map(part => fieldsFor(part, target.task, difference));
  const plainTexts = new Set(plain.checklist.map(item => item.text));
  return {
    task: Object.assign({}, target.task, ...fields),
    checklist: passOnItems(
      difference,
      target.checklist,
      item => !plainTexts.has(item.text),
    ),
  };
}
