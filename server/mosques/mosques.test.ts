import {MOSQUE, timetableDay} from '../testing/samples';
import {startTestServer} from '../testing/testServer';

let server, admin, anyone, params;
beforeEach(async () => {
  server = await startTestServer();
  admin = await server.signUp('admin');
  anyone = server.client().api;
  params = {id: (await admin.api.createMosque({body: MOSQUE})).id};
});
afterEach(() => server.close());

const publish = (...days) =>
  admin.api.publishMosqueDays({params, body: {days}});
const daysOf = month => anyone.getMosqueDays({params, query: {month}});

test.each([
  ['sehitlik', 1],
  ['BERLIN mosch', 1],
  ['', 1],
  ['hamburg', 0],
  ['x%', 0],
  ["x' or 1=1 --\0", 0],
])('searching %j without an account finds %i', async (q, count) => {
  expect(await anyone.searchMosques({query: {q}})).toHaveLength(count);
});

test('published days are read by month, and republishing replaces one', async () => {
  const mosque = await publish(
    timetableDay('2027-01-31'),
    timetableDay('2027-02-01'),
  );
  expect(mosque).toEqual({
    ...MOSQUE,
    ...params,
    publishedAt: expect.any(Number),
  });
  const changed = {...timetableDay('2027-01-31'), asr: {adhan: '14:30'}};
  await publish(changed);

  expect(await daysOf('2027-01')).toEqual([
    {
      id: `${params.id}/2027-01-31`,
      mosqueId: params.id,
      date: '2027-01-31',
      timeZone: 'Europe/Berlin',
      times: changed,
      publishedAt: expect.any(Number),
    },
  ]);
  expect(await daysOf('2027-02')).toHaveLength(1);
});

test('one impossible time is named, and nothing is published', async () => {
  const wrong = {...timetableDay('2027-01-16'), asr: {adhan: '11:00'}};
  await expect(
    publish(timetableDay('2027-01-15'), wrong),
  ).rejects.toMatchObject({
    failure: 'impossibleTimes',
    message: expect.stringContaining('2027-01-16 asr'),
  });
  const twice = timetableDay('2027-01-15');
  await expect(publish(twice, twice)).rejects.toMatchObject({
    failure: 'invalid',
  });
  expect(await daysOf('2027-01')).toEqual([]);
});

test('admins are added by email, and the last one stays', async () => {
  const second = await server.signUp('second');
  const add = email => admin.api.addMosqueAdmin({params, body: {email}});
  await expect(add('nobody@example.org')).rejects.toMatchObject({
    failure: 'unknownAccount',
  });
  expect(await add(' Second@Example.org ')).toHaveLength(2);
  expect(await second.api.myMosques({})).toMatchObject([params]);

  const remove = ({userId}) =>
    second.api.removeMosqueAdmin({params: {...params, userId}});
  await remove(admin);
  await expect(remove(second)).rejects.toMatchObject({failure: 'lastAdmin'});
  await expect(publish(timetableDay('2027-01-15'))).rejects.toMatchObject({
    failure: 'forbidden',
  });
});

test('a corrected name is what search finds', async () => {
  await admin.api.updateMosque({params, body: {...MOSQUE, name: 'Al-Nur'}});
  expect(await anyone.searchMosques({query: {q: 'nur'}})).toHaveLength(1);
  expect(await anyone.searchMosques({query: {q: 'sehitlik'}})).toEqual([]);
});

test.each([
  ['offline', 'offline'],
  ['refusing', 'unavailable'],
])('a network that is %s gives the failure %s', async (network, failure) => {
  admin.network = network;
  await expect(admin.api.getMosque({params})).rejects.toMatchObject({failure});
});

describe('removing', () => {
  const failureOf = request =>
    request.then(
      () => 'ok',
      error => error.failure,
    );

  test('only the sole admin removes a mosque, and its days go with it', async () => {
    const other = await server.signUp('other');
    await publish(timetableDay('2027-01-31'));
    expect(await failureOf(anyone.deleteMosque({params}))).toBe('unauthorized');
    expect(await failureOf(other.api.deleteMosque({params}))).toBe('forbidden');
    await admin.api.addMosqueAdmin({params, body: {email: other.email}});
    expect(await failureOf(other.api.deleteMosque({params}))).toBe('forbidden');
    await admin.api.removeMosqueAdmin({
      params: {...params, userId: admin.userId},
    });
    await other.api.deleteMosque({params});
    expect(await anyone.searchMosques({query: {q: 'berlin'}})).toEqual([]);
    expect(await failureOf(daysOf('2027-01'))).toBe('notFound');
  });

  test('a withdrawn day is gone, and no other', async () => {
    await publish(timetableDay('2027-01-30'), timetableDay('2027-01-31'));
    await admin.api.publishMosqueDays({
      params,
      body: {days: [], withdrawn: ['2027-01-31']},
    });
    expect((await daysOf('2027-01')).map(day => day.date)).toEqual([
      '2027-01-30',
    ]);
  });
});
