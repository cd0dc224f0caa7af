import fc from 'fast-check';
import {syncOf, taskWrite} from '../../../server/testing/samples';
import {startTestServer} from '../../../server/testing/testServer';
import {SYNC_PROTOCOL} from '../../model/api/sync';
import {openDevice, serverText, syncAll} from './testing/openDevice';

let server, phone, tablet, waits;
beforeEach(async () => {
  server = await startTestServer();
  waits = [];
  const timer = (_job, ms) => {
    waits.push(ms);
    return () => undefined;
  };
  [phone, tablet] = [
    await openDevice(server, {timer}),
    await openDevice(server),
  ];
  await phone.signUp('one', true);
  await tablet.signIn('one', true);
  await syncAll(phone, tablet);
});
afterEach(() => server.close());

const changing = change => text => {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
};

async function countRequests(job) {
  const before = phone.line.requests;
  await job();
  return phone.line.requests - before;
}

test.each([
  [undefined, 'appTooOld'],
  [SYNC_PROTOCOL - 1, 'appTooOld'],
  [SYNC_PROTOCOL + 1, 'serverTooOld'],
])(
  'the server refuses protocol %s as %s, whatever the rest looks like',
  async (protocol, code) => {
    const {token} = await server.signUp('two');
    for (const rest of [
      syncOf(taskWrite('t')).body,
      {changes: 'of another shape'},
    ]) {
      const reply = await server.app.inject({
        method: 'POST',
        url: '/sync',
        headers: {authorization: `Bearer ${token}`},
        payload: {...rest, protocol},
      });
      expect([reply.statusCode, reply.json().code]).toEqual([426, code]);
    }
    expect(await serverText(server)).toBe('');
  },
);

test.each([
  [
    'a newer refusal',
    'appTooOld',
    {code: 'unheardOf', protocol: SYNC_PROTOCOL + 1},
  ],
  [
    'a reply of version 1',
    'serverTooOld',
    {outcomes: [{status: 'merged'}], updates: [], cursors: [], more: false},
  ],
  ['a refusal of version 1', 'serverTooOld', {code: 'invalid', message: ''}],
])(
  'after %s the outbox stays, retries back off, and the app says %s',
  async (_name, failure, reply) => {
    phone.line.rewriteReply = () => JSON.stringify(reply);
    await phone.addTask('t');
    for (let round = 0; round < 4; round++) {
      expect(await countRequests(phone.sync)).toBe(1);
    }
    expect(phone.state.sync).toMatchObject({
      phase: 'backingOff',
      failure,
      pending: 1,
    });
    expect(waits.at(-1)).toBeGreaterThanOrEqual(8000);
    phone.line.rewriteReply = undefined;
    await syncAll(phone, tablet);
    expect(await tablet.ids('task')).toEqual(['t']);
  },
);

test('a new task that lacks one field is rejected once, and counted', async () => {
  phone.line.rewriteRequest = changing(({writes}) =>
    writes.forEach(({set}) => delete set.priority),
  );
  await phone.addTask('t');
  expect(await countRequests(phone.sync)).toBe(1);
  expect(phone.state.sync).toMatchObject({
    phase: 'upToDate',
    pending: 0,
    rejected: 1,
  });
  phone.line.rewriteRequest = undefined;
  await phone.cloud.retrySync();
  expect(phone.state.sync.rejected).toBe(0);
});

test('a pulled row that lacks a column or has an unknown kind is set aside alone', async () => {
  for (const id of ['first', 'lacking', 'strange', 'last']) {
    await tablet.addTask(id);
  }
  await tablet.sync();
  phone.line.rewriteReply = changing(({updates}) => {
    delete updates[1].row.durationMin;
    updates[2].kind = 'sermon';
  });
  expect(await phone.sync()).toBeNull();
  expect(await phone.ids('task')).toEqual(['first', 'last']);
  phone.line.rewriteReply = undefined;
  await phone.restart();
  await phone.sync();
  expect(phone.state.sync.unreadable).toBe(2);
  await phone.cloud.retrySync();
  expect(await phone.ids('task')).toEqual(await tablet.ids('task'));
  expect(phone.state.sync.unreadable).toBe(0);
});

test('no replies keep a run going', async () => {
  await phone.addTask('t');
  await phone.addItem('i', 't');
  const row = await phone.task('t');
  const stale = {
    space: null,
    kind: 'task',
    id: 't',
    row,
    stamps: {'*': 0},
    mine: true,
  };
  const outcome = fc.record({
    status: fc.constantFrom(
      'merged',
      'missing',
      'released',
      'refused',
      'rejected',
    ),
    update: fc.constantFrom(undefined, stale),
  });
  const cursor = fc.record({
    space: fc.constantFrom(null, 'p', 'q'),
    at: fc.nat(1),
  });
  const reply = fc.record({
    protocol: fc.constant(SYNC_PROTOCOL),
    restored: fc.boolean(),
    more: fc.boolean(),
    removals: fc.constant([]),
    outcomes: fc.array(outcome, {maxLength: 2}),
    updates: fc.subarray([stale]),
    cursors: fc.array(cursor, {maxLength: 2}),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(reply, {minLength: 1, maxLength: 3}),
      async replies => {
        let given = 0;
        phone.line.rewriteReply = () => {
          // Past this it counts as endless, and a portal's page ends it.
          return given < 40
            ? JSON.stringify(replies[given++ % replies.length])
            : '';
        };
        await phone.edit('t', {
          deleted: false,
          projectId: null,
          title: 'Edited',
        });
        waits.length = 0;
        await phone.sync();
        expect(given).toBeLessThan(40);
        expect(waits.filter(ms => ms < 300)).toEqual([]);
      },
    ),
    {numRuns: 60},
  );
});
