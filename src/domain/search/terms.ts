import type {ChecklistItem, Priority, Task} from '../../model/task';
import {foldText} from '../fold';
import {runsIn} from './insideWords';

// Each tag starts with a sign that folding removes, so no text can spell one.
const PRIORITY_SIGN = '¶';
const PROJECT_SIGN = '§';
const SYMBOL_SIGN = '¤';

const priorityTag = (priority: Priority) => PRIORITY_SIGN + priority[0];

/** Short, and so not unique: it narrows a search, and the row decides. */
const projectTag = (id: string) =>
  PROJECT_SIGN + foldText(id).replace(/ /g, '').slice(-4);

const tagsOf = (projectId?: string, priority?: Priority) => [
  ...(priority === undefined ? [] : [priorityTag(priority)]),
  ...(projectId === undefined ? [] : [projectTag(projectId)]),
];

const symbolTags = (text: string) =>
  [...new Set(text.match(/[\p{P}\p{S}]/gu))].map(
    symbol => `${SYMBOL_SIGN}${symbol.codePointAt(0)?.toString(36)}`,
  );

/** The words, the runs of letters and the tags under which a task is found. */
export function documentOf(
  task: Pick<Task, 'title' | 'notes' | 'projectId' | 'priority'>,
  checklist: readonly ChecklistItem[],
) {
  const items = checklist.map(item => item.text);
  const text = [task.title, task.notes, ...items].join(' ');
  const folded = foldText(text);
  const tags = tagsOf(task.projectId ?? undefined, task.priority);
  return {
    words: [folded, ...symbolTags(text), ...tags].join(' '),
    runs: [runsIn(folded), ...tags].join(' '),
  };
}

/** Each word as a prefix. Symbols count only in a text without words. */
export function prefixTerms(text: string): string[] {
  const words = foldText(text);
  return words
    ? [...new Set(words.split(' '))].map(word => `${word}*`)
    : symbolTags(text);
}

/**
 * A full-text query for the documents that have all of this. It uses no
 * operator, as Android's SQLite reads those differently from the others.
 */
export function matchOf(
  terms: readonly string[],
  projectId: string | undefined,
  priority: Priority | undefined,
): string {
  return (
    [...terms, ...tagsOf(projectId, priority)].join(' ') || `${PRIORITY_SIGN}*`
  );
}
