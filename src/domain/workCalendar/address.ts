const ADDRESS = /^<?(?:https|webcals?):\/\/([^\s/?#<>]+(?:[/?#][^\s<>]*)?)>?$/i;

/** A subscription's https address. Null for any other, as it is a secret. */
export function readCalendarAddress(typed: string): string | null {
  const [, rest] = ADDRESS.exec(typed.trim()) ?? [];
  return rest ? `https://${rest}` : null;
}
