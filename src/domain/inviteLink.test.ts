import {appInviteLink, findInvite, inviteLink} from './inviteLink';

const invite = {server: 'https://planner.example.org:8443', token: '0a1b2c'};

test.each([inviteLink, appInviteLink])('%p is found in a message', make => {
  const link = make(invite.server, invite.token);
  expect(findInvite(link)).toEqual(invite);
  expect(findInvite(`Salam! Join “Iftar”: ${link}\nSee you`)).toEqual(invite);
});

test('a link may end a sentence, and need not name a server', () => {
  expect(findInvite('(prayerdayplanner://join/0a1b2c).')).toEqual({
    token: '0a1b2c',
  });
});

test.each(['', 'https://planner.example.org', 'join/0a1b2c'])(
  '%j holds none',
  text => {
    expect(findInvite(text)).toBeNull();
  },
);
