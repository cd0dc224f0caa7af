import {
  createHash,
  randomBytes,
  randomInt,
  scrypt,
  timingSafeEqual,
} from 'node:crypto';
import {createBatcher} from '../batcher';

/** For secrets that are too random to be guessed, a quick hash is enough. */
export const digest = (secret: string) =>
  createHash('sha256').update(secret).digest('base64url');

/** Hex, as chat apps cut a link at some punctuation. */
export const newToken = () => randomBytes(24).toString('hex');

/** Crockford's base 32, which has no letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 100 random bits, as five groups of four. */
export function newRecoveryCode(): string {
  const group = () =>
    Array.from({length: 4}, () => ALPHABET[randomInt(32)]).join('');
  return Array.from({length: 5}, group).join('-');
}

export const recoveryDigest = (typed: string) =>
  digest(
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );

/** With r = 8 and p = 3, a hash takes 32 MiB and a good part of a second. */
export const PASSWORD_COST = 15;

type Derivation = [password: string, salt: string, cost: number];

function runScrypt([password, salt, cost]: Derivation) {
  const options = {N: 2 ** cost, r: 8, p: 3, maxmem: 2 ** (cost + 11)};
  return new Promise<Buffer>((resolve, reject) =>
    scrypt(password.normalize('NFKC'), salt, 32, options, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );
}

/** Node has four threads for hashing and for reading files, so two stay free. */
const derive = createBatcher(
  (jobs: Derivation[]) => Promise.all(jobs.map(runScrypt)),
  {size: 1, lanes: 2},
);

export async function hashPassword(password: string, cost: number) {
  const salt = randomBytes(16).toString('hex');
  const key = await derive([password, salt, cost]);
  return ['scrypt', cost, salt, key.toString('hex')].join('$');
}

export async function matchesPassword(password: string, hash: string) {
  const [, cost, salt = '', key = ''] = hash.split('$');
  const derived = await derive([password, salt, Number(cost)]);
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
