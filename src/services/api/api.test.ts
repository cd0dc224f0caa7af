import fc from 'fast-check';
import {createApi} from './createApi';
import {createEventReader} from './eventStream';
import {readServerAddress} from './serverAddress';

test.each([
  ['planner.example.org', {address: 'https://planner.example.org'}],
  [
    ' HTTPS://Planner.Example.org:8443/join/abc ',
    {address: 'https://planner.example.org:8443'},
  ],
  ['192.168.1.20:8787', {address: 'http://192.168.1.20:8787'}],
  ['http://localhost:8787/', {address: 'http://localhost:8787'}],
  ['http://planner.example.org', {problem: 'insecure'}],
  ['http://192.168.1.20.example.org', {problem: 'insecure'}],
  ['https://name:word@example.org', {problem: 'malformed'}],
  ['ftp://example.org', {problem: 'malformed'}],
  ['example.org:99999', {problem: 'malformed'}],
  ['', {problem: 'malformed'}],
])('the address %j reads as %j', (typed, result) => {
  expect(readServerAddress(typed)).toEqual(result);
});

test('events are read wherever the stream is cut', () => {
  const text =
    'data: {"type":"changed"}\n\n:\n\ndata: {"type":"new"}\n\n'.repeat(2);
  fc.assert(
    fc.property(fc.nat(text.length), cut => {
      const read = createEventReader();
      const events = [...read(text.slice(0, cut)), ...read(text.slice(cut))];
      expect(events).toEqual([{type: 'changed'}, {type: 'changed'}]);
    }),
  );
});

function apiAnswering(status, data) {
  const sent = [];
  const onUnauthorized = jest.fn();
  const adapter = async config => {
    sent.push(config);
    return {status, data, headers: {}, config};
  };
  const address = () => 'http://planner.test';
  return {
    sent,
    onUnauthorized,
    api: createApi({address, token: () => 't', adapter, onUnauthorized}),
  };
}

test.each([200, 401])(
  "a Wi-Fi portal's page with status %i ends no session",
  async status => {
    const {api, onUnauthorized} = apiAnswering(status, '<html>Log in</html>');
    await expect(api.myMosques({})).rejects.toMatchObject({
      failure: 'unavailable',
    });
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test('ids stay inside their path segment, and open routes carry no token', async () => {
  const {api, sent} = apiAnswering(200, []);
  await api.getMosqueDays({params: {id: '../a?b'}, query: {month: '2027-01'}});
  expect(sent[0].url).toBe('/mosques/..%2Fa%3Fb/days');
  expect(sent[0].headers.has('Authorization')).toBe(false);
});
