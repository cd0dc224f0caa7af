import {DAY, MINUTE} from '../../src/domain/time/dates';
import {failureOf} from '../../src/services/api/apiError';
import {syncOf, taskWrite} from '../testing/samples';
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
