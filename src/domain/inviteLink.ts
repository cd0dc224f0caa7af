const PASTED =
  /(?:(https?:\/\/[^\s/]+)|prayerdayplanner:\/)\/join\/([0-9a-f]+)(?:\?server=(\S+))?/i;

export const inviteLink = (server: string, token: string) =>
  `${server}/join/${token}`;

/** The link that opens the phone app, which has to be told the server. */
export const appInviteLink = (server: string, token: string) =>
  `prayerdayplanner://join/${encodeURIComponent(token)}?server=${encodeURIComponent(server)}`;

/** Finds an invite link of either form in a pasted message. */
export function findInvite(
  text: string,
): {token: string; server?: string} | null {
  const [, origin, token, named] = text.slice(0, 5000).match(PASTED) ?? [];
  const server = origin ?? named?.replace(/%3A/gi, ':').replace(/%2F/gi, '/');
  return token ? {token, ...(server && {server})} : null;
}
