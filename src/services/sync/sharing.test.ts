import {sampleEntry, sampleTask} from '../../../server/testing/samples';
import {PASSWORD, startTestServer} from '../../../server/testing/testServer';
import {occurrenceId} from '../../domain/series/recurrence';
import {DAY, MINUTE} from '../../domain/time/dates';
import {create, patch, remove} from '../../model/change';
import {DAILY} from '../../model/repeat';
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
    await owner.write(create('timeEntry', sampleEntry('e', 't')));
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

  test.each([null, 'own project', 'own shared project'])(
    'a member cannot take a task out of the project, into %s',
    async projectId => {
      if (projectId) {
        await member.addProject(projectId);
      }
      if (projectId === 'own shared project') {
        await member.cloud.invite(projectId);
      }
      await member.edit('t', {projectId});
      await syncAll(member, owner);
      for (const device of [owner, member]) {
        expect(await device.task('t')).toMatchObject({projectId: 'p'});
        expect(await device.find('checklistItem', 'i')).toBeDefined();
        expect(device.state.sync).toMatchObject({pending: 0, rejected: 0});
      }
    },
  );

  test.each(['leaving', 'a move', 'a deletion'])(
    "time tracked on a shared task keeps the task's title after %s",
    async cause => {
      await member.write(create('timeEntry', sampleEntry('mine', 't')));
      await member.sync();
      if (cause === 'leaving') {
        await member.cloud.removeMember('p', idOf(member));
      } else {
        await owner.edit(
          't',
          cause === 'a move' ? {projectId: null} : {deleted: true},
        );
      }
      await syncAll(owner, member);
      const kept = [{id: 'mine', keptTitle: 'Task t'}];
      expect(await member.ids('task')).toEqual([]);
      expect(await member.all('timeEntry')).toMatchObject(kept);
      const fresh = await openDevice(server, {now});
      await fresh.signIn('member', true);
      await fresh.sync();
      expect(await fresh.all('timeEntry')).toMatchObject(planner ? kept : []);
    },
  );

  test('a removed member cannot come back by a second link', async () => {
    const second = await owner.cloud.invite('p');
    await owner.cloud.removeMember('p', idOf(member));
    await expect(member.join(second)).rejects.toMatchObject({
      failure: 'inviteExpired',
    });
  });

  test('the owner lists the open links and revokes one', async () => {
    const params = {id: 'p'};
    const [first, second] = [
      await owner.cloud.invite('p'),
      await owner.cloud.invite('p'),
    ];
    const [latest, earlier, ...rest] = await owner.api.listInvites({params});
    expect(rest).toEqual([]);
    await owner.api.revokeInvite({params: {...params, inviteId: earlier.id}});
    expect(await owner.api.listInvites({params})).toEqual([latest]);
    const guest = await openDevice(server, {now});
    await guest.signUp('guest');
    await expect(guest.join(first)).rejects.toMatchObject({
      failure: 'inviteExpired',
    });
    await guest.join(second);
    expect(await guest.ids('task')).toEqual(['t']);
  });

  test("after the owner's account is deleted, every device can keep the project", async () => {
    const tablet = await openDevice(server, {now});
    await tablet.signIn('owner', planner);
    await tablet.sync();
    await owner.cloud.deleteAccount(PASSWORD);
    expect(await tablet.sync()).toBe('unauthorized');
    await member.sync();
    expect(member.state.sync.lost).toEqual([{id: 'p', name: 'Iftar'}]);
    await tablet.cloud.keepAsOwn('p');
    await member.cloud.keepAsOwn('p');
    await member.sync();
    expect(member.state.sync).toMatchObject({
      lost: [],
      pending: 0,
      rejected: 0,
    });
    for (const device of [owner, tablet, member]) {
      const projects = await device.all('project');
      expect(projects).toMatchObject([
        {name: 'Iftar', shared: false, ownerId: null},
      ]);
      expect(await device.task('t')).toMatchObject({projectId: projects[0].id});
      expect(await device.find('checklistItem', 'i')).toBeDefined();
      expect(await device.all('member')).toEqual([]);
    }
  });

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

  test('a removed member keeps every day of a series that never arrived, and none of one that did', async () => {
    const rule = (id, seriesId, projectId = 'p') =>
      create('task', sampleTask(id, {seriesId, projectId, repeat: DAILY}));
    const day = (seriesId, occurrenceDate) =>
      create(
        'task',
        sampleTask(occurrenceId(seriesId, occurrenceDate), {
          projectId: 'p',
          seriesId,
          occurrenceDate,
        }),
      );
    await owner.write(rule('theirs', 'theirs'));
    await syncAll(owner, member);
    const [edited, skipped, moved] = [
      day('new', '2027-01-15'),
      day('new', '2027-01-16'),
      day('private', '2027-01-15'),
    ];
    await member.write(
      ...[rule('new', 'new'), edited, skipped, remove('task', skipped.id)],
      ...[rule('private', 'private', null), moved],
      ...[rule('following', 'theirs'), day('theirs', '2027-01-15')],
    );
    await owner.cloud.removeMember('p', idOf(member));
    await syncAll(member, owner);
    expect(await member.ids('task')).toEqual([
      'new',
      edited.id,
      'private',
      moved.id,
    ]);
    expect(
      await member.repository.read(read =>
        read.selectIn('task', 'id', [skipped.id]),
      ),
    ).toMatchObject([{deleted: true, projectId: null}]);
    expect(member.state.sync).toMatchObject({pending: 0, rejected: 0});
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
      await member.write(remove('task', 'taken'));
      await member.addTask('added', {projectId: 'p'});
      await owner.edit('own', {projectId: 'p'});
      await syncAll(member, owner);
      const expected = await member.all('task');

      owner.repository.onWrite(
        ({origin}) => killed && origin === 'replaced' && owner.kill(),
      );
      await restore();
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

  test("one account's unsent edits wait for it, and are not sent as another member's", async () => {
    await owner.edit('t', {title: 'Unsent'});
    await owner.addTask('added', {projectId: 'p'});
    await owner.cloud.signOut();
    await owner.signIn('member');
    await syncAll(owner, member);
    expect(await projectText()).not.toContain('Unsent');
    expect(await owner.task('t')).toEqual(await member.task('t'));
    await owner.cloud.signOut();
    await owner.signIn('owner');
    await syncAll(owner, member);
    expect(await member.task('t')).toMatchObject({title: 'Unsent'});
    expect(await member.ids('task')).toEqual(['added', 't']);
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
