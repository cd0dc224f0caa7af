import {createServerPush} from './serverPush';

const notice = {
  id: 'n',
  taskId: 't',
  title: 'Dates',
  projectName: 'Iftar',
  assignerName: 'owner',
};
const line = event => `data: ${JSON.stringify(event)}\n\n`;
const settled = () => new Promise(resolve => setImmediate(resolve));

async function setUp() {
  const world = {token: 'token', streams: [], timers: new Set(), received: []};
  const api = {
    registerDevice: jest.fn(async () => ({})),
    confirmNotices: jest.fn(async () => ({})),
  };
  const onChanged = jest.fn();
  const push = createServerPush({
    api,
    onChanged,
    address: () => 'http://planner.test',
    token: () => world.token,
    openStream: request => {
      world.streams.push(request);
      return () => (request.closed = true);
    },
    timer: job => {
      const entry = {job};
      world.timers.add(entry);
      return () => world.timers.delete(entry);
    },
  });
  push.onAssignment(each => world.received.push(each));
  await push.registerDevice();
  const wait = () => [...world.timers][0].job();
  return Object.assign(world, {api, onChanged, push, wait});
}

test('a notice is handled once, and confirmed each time that it comes', async () => {
  const {streams, received, api, onChanged} = await setUp();
  streams[0].onText(
    line({type: 'changed'}) + line({type: 'assignment', notice}).repeat(2),
  );
  await settled();
  expect(onChanged).toHaveBeenCalledTimes(1);
  expect(received).toEqual([notice]);
  expect(api.confirmNotices.mock.calls).toEqual(
    Array(2).fill([{body: {ids: ['n']}}]),
  );
});

test('a stream that ends or falls silent is opened again', async () => {
  const {streams, wait} = await setUp();
  streams[0].onEnd();
  await wait();
  await wait();
  await wait();
  expect(streams.map(stream => stream.closed)).toEqual([true, true, undefined]);
});

test('after signing out, nothing stays open or waits', async () => {
  const world = await setUp();
  world.token = undefined;
  await world.push.registerDevice();
  expect(world.streams).toMatchObject([{closed: true}]);
  expect(world.timers.size).toBe(0);
});
