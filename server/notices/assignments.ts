import {randomUUID} from 'node:crypto';
import type {Version} from '../../src/domain/merge';
import {stampOf} from '../../src/domain/stamps';
import type {Assignment} from '../../src/model/api/notices';
import {membersOf} from '../sharing/members';
import type {Placed, Writer} from '../sync/placement';
import {keyOf, type Space} from '../sync/spaces';

/** The member whose open task this is in a shared project, if any. */
const assigneeOf = (space: Space, {row}: Version) =>
  space.projectId !== null && row.status === 'open' && !row.deleted
    ? row.assigneeId
    : null;

/**
 * Keeps a notice for a member who was just given this task, and withdraws one
 * that no longer holds, since it has the task's title in it.
 */
export async function noteAssignment(
  {txn, caller}: Writer,
  space: Space,
  task: Version,
  before?: Placed,
) {
  const userId = assigneeOf(space, task);
  const taskKey = keyOf('task', String(task.row.id));
  const stays = before?.space === space;
  const former = before && assigneeOf(before.space, before.entry);
  if (before && former && (!stays || former !== userId)) {
    await txn.trx
      .deleteFrom('assignment')
      .where('spaceId', '=', before.space.id)
      .where('taskKey', '=', taskKey)
      .execute();
  }
  const isNews =
    typeof userId === 'string' &&
    userId !== caller.userId &&
    !(stays && userId === before.entry.row.assigneeId) &&
    // An occurrence that only inherits its assignee tells nothing new.
    stampOf(task.stamps, 'assigneeId') > 0;
  if (!isNews || !(await membersOf(txn, space)).includes(userId)) {
    return;
  }
  await txn.load([space.id]);
  const notice: Assignment = {
    id: randomUUID(),
    taskId: String(task.row.id),
    title: String(task.row.title),
    projectName: String(txn.find(space, space.id)?.row?.name),
    assignerName: caller.name,
  };
  await txn.trx
    .insertInto('assignment')
    .values({
      id: notice.id,
      userId,
      spaceId: space.id,
      taskKey,
      data: JSON.stringify(notice),
      createdAt: txn.now,
      announced: 0,
    })
    .execute();
  txn.signals.push({userId, notice: true});
}
