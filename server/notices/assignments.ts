import {randomUUID} from 'node:crypto';
import type {Version} from '../../src/domain/merge';
import {stampOf} from '../../src/domain/stamps';
import type {Assignment, NOTICE_ROUTES} from '../../src/model/api/notices';
import type {Context, Handlers} from '../context';
import {membersOf} from '../sharing/members';
import type {Writer} from '../sync/placement';
import type {Space} from '../sync/spaces';

/** Keeps a notice for each device of a member who was just given this task. */
export async function noteAssignment(
  {ledger, caller}: Writer,
  space: Space,
  {row, stamps}: Version,
  before?: Version,
) {
  const userId = row.assigneeId;
  const isNews =
    typeof userId === 'string' &&
    space.projectId !== null &&
    userId !== caller.userId &&
    userId !== before?.row.assigneeId &&
    // An occurrence that only inherits its assignee tells nothing new.
    stampOf(stamps, 'assigneeId') > 0 &&
    row.status === 'open' &&
    !row.deleted;
  if (!isNews || !(await membersOf(ledger, space)).includes(userId)) {
    return;
  }
  await ledger.load([space.id]);
  const notice: Assignment = {
    id: randomUUID(),
    taskId: String(row.id),
    title: String(row.title),
    projectName: String(ledger.find(space, space.id)?.row?.name),
    assignerName: caller.name,
  };
  const devices = await ledger.trx
    .selectFrom('session')
    .select('id')
    .where('userId', '=', userId)
    .where('registered', '=', 1)
    .execute();
  if (devices.length > 0) {
    const kept = {
      id: notice.id,
      spaceId: space.id,
      data: JSON.stringify(notice),
      createdAt: ledger.now,
    };
    await ledger.trx
      .insertInto('notice')
      .values(devices.map(device => ({...kept, sessionId: device.id})))
      .execute();
    ledger.signals.push({userId, notice: true});
  }
}

export function noticeHandlers({db}: Context): Handlers<typeof NOTICE_ROUTES> {
  return {
    async registerDevice({caller}) {
      await db
        .updateTable('session')
        .set({registered: 1})
        .where('id', '=', caller.sessionId)
        .execute();
      return {};
    },
    async confirmNotices({caller, body}) {
      await db
        .deleteFrom('notice')
        .where('sessionId', '=', caller.sessionId)
        .where('id', 'in', body.ids)
        .execute();
      return {};
    },
  };
}
