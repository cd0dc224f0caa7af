import {startTestServer} from '../../../server/testing/testServer';
import {DAY, MINUTE} from '../../domain/time/dates';
import {create, patch, remove} from '../../model/change';
import {openDevice, serverText, syncAll} from './testing/openDevice';

let clock, server, owner, member;
const now = () => (clock += 10);
const idOf = device => device.state.account.userId;
afterEach(() => server.close());

describe.each([false, true])('with planner sync %s', planner => {
  beforeEach(async () => {
    clock = Date.parse('2027-01-12T10:00:00+01:00');
    server = await startTestServer({now});
    owner = await openDevice(server, {now});
    member = await openDevice(server, {now});
    await owner.signUp('owner', planner);
    await member.signUp('member', planner);
    await owner.addProject('p');
    await owner.addTask('t', {projectId: 'p'});
    await owner.addItem('i', 't');
    await owner.addTask('own', {notes: 'secret'});
    await owner.addItem('own-item', 'own');
    await owner.write(
      create('timeEntry', {id: 'e', taskId: 't', start: 1, end: 2}),
    );
    await member.join(await owner.cloud.invite('p'));
    await owner.sync();
  });

  const projectText = () => serverText(server, '["project"%');

  test('a member gets the project, and nothing personal', async () => {
    expect(await member.all('project')).toMatchObject([
      {id: 'p', shared: true, ownerId: idOf(owner)},
    ]);
    expect(await owner.all('project')).toEqual(await member.all('project'));
    expect(await member.ids('task')).toEqual(['t']);
    expect(await member.ids('checklistItem')).toEqual(['i']);
    expect(await member.ids('timeEntry')).toEqual([]);
    expect(await owner.all('member')).toMatchObject([
      {name: 'owner', role: 'owner'},
      {name: 'member', role: 'member'},
    ]);
  });

  test('a task moves in, out and in again with its checklist', async () => {
    for (const [projectId, items] of [
      ['p', ['i', 'own-item']],
      [null, ['i']],
      ['p', ['i', 'own-item']],
    ]) {
      await owner.edit('own', {projectId});
      await syncAll(owner, member);
      expect(await member.ids('checklistItem')).toEqual(items);
      expect(await member.ids('task')).toHaveLength(items.length);
      expect(await owner.ids('task')).toEqual(['own', 't']);
    }
  });

  test('what is written after moving a task out stays private', async () => {
    await owner.edit('t', {projectId: null});
    await owner.edit('t', {notes: 'secret'});
    await member.edit('t', {title: 'Too late'});
    await syncAll(owner, member);
    expect(await projectText()).not.toMatch(/secret|Task t/);
    expect(await member.ids('task')).toEqual([]);
    expect(await owner.task('t')).toMatchObject({
      title: 'Task t',
      notes: 'secret',
    });
  });

  test.each(['before', 'after'])(
    "a member's move that arrives %s cannot draw a private task back",
    async order => {
      await owner.addProject('q');
      await member.join(await owner.cloud.invite('q'));
      await owner.edit('t', {projectId: null});
      await member.edit('t', {projectId: 'q'});
      await owner.edit('t', {notes: 'secret'});
      await (order === 'before'
        ? syncAll(member, owner)
        : syncAll(owner, member));
      await member.edit('t', {title: 'Overwritten'});
      await syncAll(member, owner);
      expect(await projectText()).not.toContain('secret');
      expect(await owner.task('t')).toMatchObject({
        projectId: null,
        title: 'Task t',
        notes: 'secret',
      });
    },
  );

  test('an edit follows a task into another shared project', async () => {
    await owner.addProject('q');
    await member.join(await owner.cloud.invite('q'));
    await owner.edit('t', {projectId: 'q'});
    await member.edit('t', {status: 'done'});
    await member.write(patch('checklistItem', 'i', {done: true}));
    await syncAll(owner, member);
    for (const device of [owner, member]) {
      expect(await device.task('t')).toMatchObject({
        projectId: 'q',
        status: 'done',
      });
      expect(await device.find('checklistItem', 'i')).toMatchObject({
        done: true,
      });
    }
  });

  test('a removed member loses the project, but not what they never sent', async () => {
    await owner.edit('t', {assigneeId: idOf(member)});
    await syncAll(owner, member);
    await member.edit('t', {title: 'Too late'});
    await member.addTask('unsent', {projectId: 'p'});
    await member.addItem('unsent-item', 'unsent');
    await owner.cloud.removeMember('p', idOf(member));
    await syncAll(member, owner);
    expect(await member.all('project')).toEqual([]);
    expect(await member.all('task')).toMatchObject([
      {id: 'unsent', projectId: null},
    ]);
    expect(await member.ids('checklistItem')).toEqual(['unsent-item']);
    expect(member.state.sync).toMatchObject({
      pending: 0,
      rejected: 0,
      projects: [],
    });
    expect(await owner.task('t')).toMatchObject({
      title: 'Task t',
      assigneeId: null,
    });
    expect(await owner.all('member')).toHaveLength(1);
  });

  test('a member who left and is invited again gets everything back', async () => {
    await member.cloud.removeMember('p', idOf(member));
    expect(await member.ids('task')).toEqual([]);
    await member.join(await owner.cloud.invite('p'));
    await syncAll(member, owner);
    expect(await member.ids('task')).toEqual(['t']);
    expect(await member.ids('checklistItem')).toEqual(['i']);
    expect(await owner.ids('task')).toEqual(['own', 't']);
  });

  test("a member's edit of the project itself is taken back", async () => {
    await member.write(patch('project', 'p', {name: 'Mine', deleted: true}));
    await syncAll(member, owner);
    expect(await member.all('project')).toMatchObject([{name: 'Iftar'}]);
  });

  test('deleting the project ends it for its members', async () => {
    await owner.write(
      remove('project', 'p'),
      patch('task', 't', {projectId: null}),
    );
    await syncAll(owner, member);
    expect([await member.ids('project'), await member.ids('task')]).toEqual([
      [],
      [],
    ]);
    expect(await owner.ids('task')).toEqual(['own', 't']);
  });

  test.each([false, true])(
    'an old backup neither deletes nor reverts shared tasks (killed: %s)',
    async killed => {
      await owner.addTask('taken', {projectId: 'p'});
      await syncAll(owner, member);
      const restore = await owner.backUp();
      clock += 30 * DAY;
      await member.edit('t', {title: 'Newer'});
      await member.edit('taken', {projectId: null});
      await member.addTask('added', {projectId: 'p'});
      await owner.edit('own', {projectId: 'p'});
      await syncAll(member, owner);
      const expected = await member.all('task');

      owner.afterBatch = killed ? owner.kill : undefined;
      await restore();
      owner.afterBatch = undefined;
      if (killed) {
        await owner.restart();
      }
      await syncAll(owner, member);
      expect(await member.all('task')).toEqual(expected);
      expect(await owner.ids('task')).toEqual(['added', 'own', 't']);
      expect(await owner.task('t')).toMatchObject({title: 'Newer'});
      expect(await owner.task('own')).toMatchObject({projectId: 'p'});
    },
  );

  test('a backup from before leaving does not bring the project back', async () => {
    const restore = await member.backUp();
    await member.cloud.removeMember('p', idOf(member));
    await restore();
    await member.sync();
    expect(await member.ids('task')).toEqual([]);
  });

  test("one account's unsent edits are not sent as another member's", async () => {
    await owner.edit('t', {title: 'Unsent'});
    await owner.cloud.signOut();
    await owner.signIn('member');
    await syncAll(owner, member);
    expect(await projectText()).not.toContain('Unsent');
    expect(await owner.task('t')).toEqual(await member.task('t'));
  });

  test('a project removed while signed out returns with its account', async () => {
    await member.cloud.signOut();
    await member.cloud.forget('p');
    expect(await member.ids('task')).toEqual([]);
    await member.signIn('member', planner);
    await syncAll(member, owner);
    expect(await member.ids('task')).toEqual(['t']);
    expect(await owner.ids('task')).toEqual(['own', 't']);
  });

  test('offline, sharing and joining fail as such', async () => {
    const link = await owner.cloud.invite('p');
    owner.line.network = 'offline';
    await expect(owner.cloud.invite('p')).rejects.toMatchObject({
      failure: 'offline',
    });
    await expect(owner.join(link)).rejects.toMatchObject({failure: 'offline'});
  });

  test('an invite is good for 7 days', async () => {
    const link = await owner.cloud.invite('p');
    const late = await openDevice(server, {now});
    await late.signUp('late');
    clock += 7 * DAY + MINUTE;
    await expect(late.join(link)).rejects.toMatchObject({
      failure: 'inviteExpired',
    });
  });
});
