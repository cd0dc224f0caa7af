import crypto from 'node:crypto';
import {DAY, MINUTE} from '../../src/domain/time/dates';
import {failureOf} from '../../src/services/api/apiError';
import {MOSQUE, syncOf, taskWrite} from '../testing/samples';
import {PASSWORD, startTestServer} from '../testing/testServer';
import {PASSWORD_COST, hashPassword, matchesPassword} from './secrets';

let clock, server, user, anyone;
beforeEach(async () => {
  clock = Date.UTC(2027, 0, 6);
  server = await startTestServer({now: () => clock, rateLimits: true});
  user = await server.signUp('user');
  anyone = server.client().api;
});
afterEach(() => server.close());

const outcome = call => call.then(() => 'ok', failureOf);
const signIn = (password, email = user.email) =>
  anyone.signIn({body: {email, password}});
const works = ({token}) => outcome(server.client(token).api.myMosques({}));

test('an email is the same in any case and with spaces around it', async () => {
  expect(await signIn(PASSWORD, ' User@Example.ORG ')).toMatchObject({
    userId: user.userId,
  });
  const body = {email: 'USER@example.org', password: PASSWORD};
  expect(await outcome(anyone.signUp({body}))).toBe('emailTaken');
});

test.each([
  {email: 'no-at-sign', password: PASSWORD},
  {email: 'a@example.org', password: 'short'},
  {email: 'a@example.org', password: 'x'.repeat(201)},
  {email: 'a\0@example.org', password: PASSWORD},
  {email: 'a@example.org', password: PASSWORD, name: 'two\nlines'},
])('%j is refused', async body => {
  expect(await outcome(anyone.signUp({body}))).toBe('invalid');
});

test('the database holds no password, token or recovery code', async () => {
  const tables = ['account', 'session'].map(table =>
    server.db.selectFrom(table).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(tables));
  for (const secret of [PASSWORD, user.token, user.recoveryCode]) {
    expect(stored).not.toContain(secret);
  }
});

test('the real hash is salted, and takes an umlaut in either form', async () => {
  const hash = await hashPassword('geh\u00e4imnis', PASSWORD_COST);
  expect(await hashPassword('geh\u00e4imnis', PASSWORD_COST)).not.toBe(hash);
  expect(await matchesPassword('geha\u0308imnis', hash)).toBe(true);
  expect(await matchesPassword('gehaimnis', hash)).toBe(false);
});

test('a session ends on signing out, or after 90 days without use', async () => {
  const [idle, ended] = [await signIn(PASSWORD), await signIn(PASSWORD)];
  await server.client(ended.token).api.signOut({});
  expect(await works(ended)).toBe('unauthorized');
  clock += 89 * DAY;
  expect(await works(user)).toBe('ok');
  clock += 2 * DAY;
  expect([await works(user), await works(idle)]).toEqual([
    'ok',
    'unauthorized',
  ]);
});

test('the recovery code works once, however it is typed, and ends other sessions', async () => {
  const typed = user.recoveryCode
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o');
  const body = {
    email: user.email,
    recoveryCode: typed,
    password: 'a new password',
  };
  const session = await anyone.recover({body});
  expect(session.recoveryCode).not.toBe(user.recoveryCode);
  expect([await works(session), await works(user)]).toEqual([
    'ok',
    'unauthorized',
  ]);
  expect(await outcome(anyone.recover({body}))).toBe('wrongCredentials');
  expect(await outcome(signIn(PASSWORD))).toBe('wrongCredentials');
  expect(await outcome(signIn('a new password'))).toBe('ok');
});

test('deleting needs the password, and leaves nothing of the account', async () => {
  await user.api.sync(syncOf(taskWrite('t')));
  const remove = password =>
    outcome(user.api.deleteAccount({body: {password}}));
  expect(await remove('not the password')).toBe('wrongPassword');
  expect(await remove(PASSWORD)).toBe('ok');
  for (const table of ['account', 'session', 'space', 'access', 'record']) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('ten wrong passwords are tried, even at once, and then the wait is named', async () => {
  const tries = await Promise.all(
    Array.from({length: 14}, () => outcome(signIn('wrong'))),
  );
  expect(tries.filter(each => each === 'wrongCredentials')).toHaveLength(10);
  await expect(signIn(PASSWORD)).rejects.toMatchObject({
    failure: 'tooManyRequests',
    retryAfterMs: 15 * MINUTE,
  });
  clock += 15 * MINUTE;
  expect(await outcome(signIn(PASSWORD))).toBe('ok');
});

test.each([
  ['sign-ups from one address', 99, 'signup', at => [`u${at}`, 1]],
  ['attempts from one address', 300, 'signin', at => [`u${at}`, 1]],
  [
    'attempts for one email from anywhere',
    100,
    'signin',
    at => ['user', at + 1],
  ],
])('%s end at their limit', async (_name, left, route, from) => {
  const statuses = [];
  for (let at = 0; at <= left; at++) {
    const [name, host] = from(at);
    const reply = await server.app.inject({
      method: 'POST',
      url: `/auth/${route}`,
      remoteAddress: `127.0.0.${host}`,
      payload: {email: `${name}@example.org`, password: 'another one'},
    });
    statuses.push(reply.statusCode);
  }
  expect(statuses.indexOf(429)).toBe(left);
});

test('after ten wrong passwords and a reset, the new password is accepted', async () => {
  await Promise.all(Array.from({length: 11}, () => outcome(signIn('wrong'))));
  const {email, recoveryCode} = user;
  await anyone.recover({
    body: {email, recoveryCode, password: 'a new password'},
  });
  expect(await outcome(signIn('a new password'))).toBe('ok');
});

test('changing the password needs the old one, and ends the other sessions', async () => {
  const other = await signIn(PASSWORD);
  const change = password =>
    outcome(
      user.api.changePassword({
        body: {password, newPassword: 'a new password'},
      }),
    );
  expect([await change('wrong'), await works(other)]).toEqual([
    'wrongPassword',
    'ok',
  ]);
  expect(await change(PASSWORD)).toBe('ok');
  expect([await works(user), await works(other)]).toEqual([
    'ok',
    'unauthorized',
  ]);
  expect(await outcome(signIn(PASSWORD))).toBe('wrongCredentials');
  expect(await outcome(signIn('a new password'))).toBe('ok');
});

test("after a reset's reply was lost, the user signs in and gets a new code", async () => {
  const {email} = user;
  const password = 'a new password';
  const reset = recoveryCode =>
    outcome(anyone.recover({body: {email, recoveryCode, password}}));
  const lossy = Object.assign(server.client(), {network: 'lossy'});
  await outcome(
    lossy.api.recover({
      body: {email, recoveryCode: user.recoveryCode, password},
    }),
  );
  const {api} = server.client((await signIn(password)).token);
  expect(
    await outcome(api.renewRecoveryCode({body: {password: 'wrong'}})),
  ).toBe('wrongPassword');
  const replaced = await api.renewRecoveryCode({body: {password}});
  const current = await api.renewRecoveryCode({body: {password}});
  expect(await reset(replaced.recoveryCode)).toBe('wrongCredentials');
  expect(await reset(current.recoveryCode)).toBe('ok');
});

test("60 sign-ins at once take two of Node's four threads, so files are still read", async () => {
  const {scrypt} = crypto;
  let [running, most] = [0, 0];
  const spy = jest.spyOn(crypto, 'scrypt').mockImplementation((...args) => {
    const done = args.pop();
    most = Math.max(most, ++running);
    scrypt(...args, (...result) => {
      running--;
      done(...result);
    });
  });
  await Promise.all(
    Array.from({length: 60}, (_, at) =>
      outcome(signIn('wrong', `${at}@example.org`)),
    ),
  );
  expect([spy.mock.calls.length, most]).toEqual([60, 2]);
  spy.mockRestore();
});

test("a mosque's only admin cannot delete the account", async () => {
  await user.api.createMosque({body: MOSQUE});
  expect(
    await outcome(user.api.deleteAccount({body: {password: PASSWORD}})),
  ).toBe('lastAdmin');
});

test('a runaway client is refused for the rest of the minute', async () => {
  const status = async () =>
    (await server.app.inject('/my/mosques')).statusCode;
  for (let count = 0; count < 3000; count++) {
    await status();
  }
  expect(await status()).toBe(429);
  clock += MINUTE;
  expect(await status()).toBe(401);
});

test.each([
  ['x'.repeat(70_000), 413, 'tooLarge'],
  ['{"email":', 400, 'invalid'],
])(
  'an unusable body gets a clear refusal (%#)',
  async (payload, status, code) => {
    const headers = {'content-type': 'application/json'};
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/signin',
      headers,
      payload,
    });
    expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
  },
);
