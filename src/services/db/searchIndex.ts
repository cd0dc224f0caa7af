import {foldText} from '../../domain/fold';
import {checklistsByTask, isRule} from '../../domain/schedule/recurrence';
import type {Row, Rows} from '../../model/entities';
import {MAX_PARAMS, inChunks, placeholders, type Statement} from './database';

export function unindexTasks(ids: readonly string[]): Statement[] {
  return inChunks(ids, MAX_PARAMS).map(chunk => [
    `DELETE FROM taskSearch WHERE rowid IN
      (SELECT seq FROM task WHERE id IN (${placeholders(chunk.length)}))`,
    chunk,
  ]);
}

/** A rule that ends before it starts has no occurrence to find. */
const isFindable = (task: Row<'task'>) =>
  !task.deleted &&
  !(isRule(task) && task.untilDate !== null && task.untilDate < task.date);

/** `taskSearch` has one document a task, under the task's `seq`. */
export function indexTasks(rows: Rows<'task' | 'checklistItem'>): Statement[] {
  const checklists = checklistsByTask(rows.checklistItem);
  const tuple = '((SELECT seq FROM task WHERE id = ?), ?)';
  return inChunks(rows.task.filter(isFindable), MAX_PARAMS / 2).map(chunk => [
    `INSERT INTO taskSearch (rowid, body) VALUES ${chunk.map(() => tuple)}`,
    chunk.flatMap(({id, title, notes}) => {
      const items = (checklists.get(id) ?? []).map(item => item.text);
      return [id, foldText([title, notes, ...items].join(' '))];
    }),
  ]);
}
