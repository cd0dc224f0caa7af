const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:\/\S*)?$/i;

const LOCAL_HOSTS = [
  /^(localhost|\[::1\]|.+\.local)$/,
  /^(127|10)(\.\d+){3}$/,
  /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
];

/**
 * Reads a typed address, or any link to the server. Plain HTTP would show the password to the network, so
 * it is taken for this device and the local network only.
 */
export function readServerAddress(
  typed: string,
): {address: string} | {problem: 'malformed' | 'insecure'} {
  const [, given, name, port] = typed.trim().slice(0, 500).match(ADDRESS) ?? [];
  if (!name || Number(port) > 65535) {
    return {problem: 'malformed'};
  }
  const host = name.toLowerCase();
  const local = LOCAL_HOSTS.some(pattern => pattern.test(host));
  const scheme = given?.toLowerCase() ?? (local ? 'http' : 'https');
  return scheme === 'http' && !local
    ? {problem: 'insecure'}
    : {address: `${scheme}://${host}${port ? `:${port}` : ''}`};
}
