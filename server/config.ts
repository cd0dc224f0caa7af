import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {z} from 'zod';

const NAME = 'prayer-day-planner';

export const HELP = `Usage: ${NAME} [--help]

Serves the planner's API and its browser app. Settings come from the
environment:

  PORT          port to listen on (default 8787; 0 picks a free one)
  HOST          address to listen on (default 127.0.0.1)
  DATA_DIR      folder of the SQLite database (default: your user's data folder)
  DATABASE_URL  a postgres:// address, to use PostgreSQL instead of SQLite
  WEB_DIR       folder of the built browser app (default: the bundled one)
  TRUST_PROXY   how many proxies stand in front of the server (default 0)
  RATE_LIMITS   "off" lifts the request limits, for tests and benchmarks`;

type Environment = Record<string, string | undefined>;

function userDataFolder(env: Environment): string {
  if (process.platform === 'win32') {
    return env.LOCALAPPDATA ?? join(homedir(), 'AppData', 'Local');
  }
  return process.platform === 'darwin'
    ? join(homedir(), 'Library', 'Application Support')
    : (env.XDG_DATA_HOME ?? join(homedir(), '.local', 'share'));
}

const wholeNumber = (max: number) =>
  z
    .string()
    .refine(text => /^\d+$/.test(text) && Number(text) <= max, {
      error: `must be a number from 0 to ${max}`,
    })
    .transform(Number);

const environmentSchema = z.object({
  PORT: wholeNumber(65535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  WEB_DIR: z.string().optional(),
  TRUST_PROXY: wholeNumber(10).default(0),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
});

/** Throws an error that names the setting if one is not usable. */
export function readConfig(environment: Environment) {
  const env = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const {data, error} = environmentSchema.safeParse(env);
  if (error) {
    const lines = error.issues.map(issue => `${issue.path} ${issue.message}`);
    throw new Error(lines.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? join(userDataFolder(env), NAME)),
    databaseUrl: data.DATABASE_URL,
    webDir: data.WEB_DIR && resolve(data.WEB_DIR),
    proxies: data.TRUST_PROXY,
    rateLimits: data.RATE_LIMITS === 'on',
  };
}
