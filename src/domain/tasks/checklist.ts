import {TASK_LIMITS} from '../../model/task';
import type {DraftItem} from './draft';

/** A bullet or a number, then perhaps a checkbox, as lists are pasted. */
const MARKER =
  /^(?:[-*+•◦▪–]\s+|•|\d{1,3}[.)]\s+)?(?:\[([ xX]?)\]\s*|([☐☑☒✅✓✔])\uFE0F?\s*)?/u;

function readLine(line: string, id: string): DraftItem {
  const [marker = '', box, symbol] = MARKER.exec(line) ?? [];
  const done =
    box?.toLowerCase() === 'x' || (symbol !== undefined && symbol !== '☐');
  return {id, text: line.slice(marker.length), done};
}

/**
 * Turns typed or pasted lines into items. Null if they would make the list
 * longer than its limit. A single typed line stays exactly as it is.
 */
export function readItems(
  text: string,
  listLength: number,
  newId: () => string,
): DraftItem[] | null {
  const lines = text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean);
  if (listLength + lines.length > TASK_LIMITS.checklistItems) {
    return null;
  }
  const items = lines.map(line =>
    lines.length > 1
      ? readLine(line, newId())
      : {id: newId(), text: line, done: false},
  );
  return items.filter(item => item.text);
}

export function moveItem<T>(
  items: readonly T[],
  from: number,
  to: number,
): T[] {
  const moved = [...items];
  moved.splice(Math.max(0, to), 0, ...moved.splice(from, 1));
  return moved;
}

/** The index at which a row comes to rest after a drag of `distance`. */
export function dropIndex(
  heights: readonly number[],
  from: number,
  distance: number,
): number {
  const step = Math.sign(distance);
  let index = from;
  let left = Math.abs(distance);
  for (
    let next = heights[index + step];
    next && left > next / 2;
    next = heights[index + step]
  ) {
    left -= next;
    index += step;
  }
  return index;
}
