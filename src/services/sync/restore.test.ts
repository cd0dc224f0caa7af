import {startTestServer} from '../../../server/testing/testServer';
import {isMine} from '../../domain/schedule/planDays';
import {remove} from '../../model/change';
import {openDevice, serverText, syncAll} from './testing/openDevice';

let clock, server, owner, member;
const now = () => (clock += 10);
afterEach(() => server.close());

async function newDevice(name) {
  const device = await openDevice(server, {now});
  await device.signIn(name, true);
  await device.sync();
  return device;
}

describe.each([false, true])(
  'after a restore, with planner sync %s',
  planner => {
    beforeEach(async () => {
      clock = Date.parse('2027-01-12T10:00:00+01:00');
      server = await startTestServer({now});
      [owner, member] = [
        await openDevice(server, {now}),
        await openDevice(server, {now}),
      ];
      await owner.signUp('owner', planner);
      await member.signUp('member', planner);
      await owner.addProject('p');
      await owner.addTask('t', {projectId: 'p'});
      await owner.addTask('doomed', {projectId: 'p'});
      await owner.cloud.invite('p');
    });

    const join = async (id = 'p') => member.join(await owner.cloud.invite(id));

    test('devices send again what the server lacks, even once it has moved on', async () => {
      await join();
      const restore = await server.backUp();
      await member.edit('t', {title: 'Renamed'});
      await member.addTask('added', {projectId: 'p'});
      await member.addItem('i', 'added');
      await member.write(remove('task', 'doomed'));
      await member.addTask('private');
      await member.sync();
      await restore();
      for (let count = 0; count < 8; count++) {
        await owner.edit('t', {durationMin: 5 + count});
        await owner.sync();
      }
      await syncAll(member, owner);
      for (const device of [owner, member]) {
        expect(await device.task('t')).toMatchObject({
          title: 'Renamed',
          durationMin: 12,
        });
        expect(await device.ids('checklistItem')).toEqual(['i']);
      }
      expect(await owner.ids('task')).toEqual(['added', 't']);
      expect(await (await newDevice('member')).ids('task')).toEqual(
        planner ? ['added', 'private', 't'] : ['added', 't'],
      );
    });

    test.each(['before', 'after'])(
      'notes that the copy lacks are kept beside those written unseen %s them',
      async order => {
        await join();
        const restore = await server.backUp();
        const writeUnseen = () => owner.edit('t', {notes: 'Hall'});
        if (order === 'before') {
          await writeUnseen();
        }
        await member.edit('t', {notes: 'Budget'});
        await member.sync();
        await restore();
        if (order === 'after') {
          await writeUnseen();
        }
        await syncAll(owner, member);
        for (const device of [owner, member]) {
          const {notes} = await device.task('t');
          expect(notes.split('\n\n').sort()).toEqual(['Budget', 'Hall']);
        }
      },
    );

    test('notes that were seen and replaced do not come back', async () => {
      await join();
      const restore = await server.backUp();
      await member.edit('t', {notes: 'Budget'});
      await syncAll(member, owner);
      await restore();
      await owner.edit('t', {notes: 'Hall'});
      await syncAll(owner, member);
      expect((await member.task('t')).notes).toBe('Hall');
    });

    test('a lost membership and a lost project are named, and nobody loses a row', async () => {
      await owner.addProject('q');
      await owner.sync();
      const restore = await server.backUp();
      await join();
      await member.addTask('theirs', {projectId: 'p'});
      await owner.addTask('second', {projectId: 'q'});
      await owner.cloud.invite('q');
      await member.sync();
      await restore();
      await owner.addTask('newest', {projectId: 'q'});
      await syncAll(member, owner);
      expect(await member.ids('task')).toEqual(['doomed', 't', 'theirs']);
      expect(await owner.ids('task')).toEqual([
        'doomed',
        'newest',
        'second',
        't',
      ]);
      expect(member.state.sync.lost).toMatchObject([{id: 'p'}]);
      expect(owner.state.sync.lost).toMatchObject([{id: 'q'}]);
      expect(await owner.all('member')).toMatchObject([
        {name: 'owner'},
        {name: 'owner'},
      ]);

      await join('q');
      await join('p');
      await syncAll(member, owner);
      for (const device of [owner, member, await newDevice('owner')]) {
        expect(await device.ids('task')).toEqual([
          'doomed',
          'newest',
          'second',
          't',
          'theirs',
        ]);
        expect(device.state.sync).toMatchObject({
          lost: [],
          pending: 0,
          rejected: 0,
        });
      }
    });

    test.each(['owner', 'member'])(
      'a removed member stays out when the %s syncs first',
      async first => {
        await join();
        const restore = await server.backUp();
        await owner.cloud.removeMember('p', member.state.account.userId);
        await owner.addTask('since', {projectId: 'p'});
        await syncAll(owner, member);
        await restore();
        await (first === 'owner' ? owner : member).sync();
        expect(await (await newDevice('member')).ids('task')).toEqual([]);
        await syncAll(owner, member);
        expect(await member.ids('task')).toEqual([]);
        expect(await owner.all('member')).toHaveLength(1);
        await join();
        await syncAll(owner, member);
        expect(await member.ids('task')).toEqual(['doomed', 'since', 't']);
      },
    );

    test.each(['before', 'after'])(
      'a member who joined %s the copy and was removed stays out when a third member syncs first',
      async joined => {
        const third = await openDevice(server, {now});
        await third.signUp('third', planner);
        await third.join(await owner.cloud.invite('p'));
        const link = await owner.cloud.invite('p');
        if (joined === 'before') {
          await member.join(link);
        }
        const restore = await server.backUp();
        if (joined === 'after') {
          await member.join(link);
        }
        await owner.cloud.removeMember('p', member.state.account.userId);
        await third.addTask('since', {projectId: 'p'});
        await syncAll(third);
        await restore();
        await syncAll(third);
        await expect(member.join(link)).rejects.toThrow();
        await syncAll(member);
        expect(await member.ids('task')).toEqual([]);
        expect(await (await newDevice('owner')).ids('task')).toContain('since');
      },
    );

    test('a task that was made private leaves the project again', async () => {
      await join();
      const restore = await server.backUp();
      await owner.edit('t', {projectId: null, notes: 'secret'});
      await syncAll(owner, member);
      await restore();
      await syncAll(member, owner, member);
      expect(await serverText(server, '["project"%')).not.toMatch(
        /secret|Task t/,
      );
      expect(await member.ids('task')).toEqual(['doomed']);
      expect(await owner.task('t')).toMatchObject({
        projectId: null,
        notes: 'secret',
      });
    });

    test.each([null, 'hidden', 'visible'])(
      "a member's edit survives, of a task that came from the project %s",
      async from => {
        await join();
        if (from) {
          await owner.addProject(from);
          await (from === 'visible' ? join(from) : owner.cloud.invite(from));
        }
        await owner.addTask('moved', {projectId: from});
        await owner.sync();
        const restore = await server.backUp();
        await owner.edit('moved', {projectId: 'p'});
        await syncAll(owner, member);
        await member.edit('moved', {title: 'Edited'});
        await member.addItem('i', 'moved');
        await member.sync();
        await restore();
        await syncAll(member, owner);
        for (const device of [owner, member]) {
          expect(await device.task('moved')).toMatchObject({
            projectId: 'p',
            title: 'Edited',
          });
          expect(await device.ids('checklistItem')).toEqual(['i']);
          expect(device.state.sync.rejected).toBe(0);
        }
      },
    );

    test('an account that is gone can be made again, and take its planner over', async () => {
      const restore = await server.backUp();
      const late = await openDevice(server, {now});
      await late.signUp('late', planner);
      await late.addTask('mine');
      await late.addProject('own');
      await late.cloud.invite('own');
      const assigneeId = late.state.account.userId;
      await late.addTask('assigned', {projectId: 'own', assigneeId});
      await late.sync();
      await restore();
      expect(await late.sync()).toBe('unauthorized');
      await late.signUp('late', true);
      await late.cloud.takeOver(late.state.aside[0]);
      await late.sync();
      expect(await (await newDevice('late')).ids('task')).toEqual(['mine']);
      const {userId} = late.state.account;
      expect(userId).not.toBe(assigneeId);
      expect(isMine(await late.task('assigned'), userId)).toBe(true);
    });
  },
);
