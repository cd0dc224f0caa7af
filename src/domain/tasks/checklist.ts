import {TASK_LIMITS} from '../../model/task';
import type {DraftItem} from './draft';

const BULLET = /^(?:[-*+•◦▪–]\s+|•)/u;
const NUMBER = /^\d{1,3}[.)]\s+/;
const CHECKBOX = /^(?:\[([ xX]?)\]|([☐☑☒✅✓✔])\uFE0F?)\s*/u;

export const hasLineBreak = (text: string) => /[\r\n]/.test(text);

/** The lines of a text without their list marks, and whether each is ticked. */
export function readLines(text: string): Omit<DraftItem, 'id'>[] {
  const lines = text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean);
  return lines
    .map(line => {
      const bare = line.replace(BULLET, '');
      const unnumbered = bare.replace(NUMBER, '');
      // One line is no numbered list: "1. Mai" is a date.
      const rest =
        lines.length > 1 || CHECKBOX.test(unnumbered) ? unnumbered : bare;
      const [mark = '', box, symbol] = CHECKBOX.exec(rest) ?? [];
      const done =
        box?.toLowerCase() === 'x' || (symbol !== undefined && symbol !== '☐');
      return {text: rest.slice(mark.length), done};
    })
    .filter(line => line.text);
}

/** Enter, or a paste of a list or of one of its lines. */
export function endsItem(before: string, typed: string): boolean {
  const [line] = before === '' ? readLines(typed) : [];
  return (
    hasLineBreak(typed) || (line !== undefined && line.text !== typed.trim())
  );
}

/** Null if the items would make the list longer than its limit. */
export function readItems(
  text: string,
  listLength: number,
  newId: () => string,
): DraftItem[] | null {
  const lines = readLines(text);
  return listLength + lines.length > TASK_LIMITS.checklistItems
    ? null
    : lines.map(line => ({...line, id: newId()}));
}

export const isItemTooLong = (text: string) =>
  text.trim().length > TASK_LIMITS.checklistText;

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

/** The index of the row at a distance from the list's top. */
export function rowAt(heights: readonly number[], y: number): number {
  let bottom = 0;
  const index = heights.findIndex(height => (bottom += height) > y);
  return index < 0 ? heights.length - 1 : index;
}

/**
 * The indexes of the rows to draw, with the height of each run of rows that is
 * left out between them. `from` and `to` count from the list's top.
 */
export function rowsInSight(
  heights: readonly number[],
  {from, to}: {from: number; to: number},
  isKept: (index: number) => boolean,
): {index: number; gap?: number}[] {
  const parts: {index: number; gap?: number}[] = [];
  let top = 0;
  heights.forEach((height, index) => {
    const last = parts.at(-1);
    if ((top + height > from && top < to) || isKept(index)) {
      parts.push({index});
    } else if (last?.gap === undefined) {
      parts.push({index, gap: height});
    } else {
      last.gap += height;
    }
    top += height;
  });
  return parts;
}
