import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';

export const SERVER_MAIN = join(__dirname, '..', 'main.ts');

/** Runs a server on a free loopback port, until `kill` ends it at once. */
export async function spawnServer(
  env: Record<string, string>,
  script = SERVER_MAIN,
) {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: '',
      RATE_LIMITS: 'off',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', text => {
      const [found] = String(text).match(/http:\S+/) ?? [];
      return found && resolve(found);
    });
    exited.then(() => reject(new Error('The server did not start')));
  });
  return {
    address,
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      const [code] = await exited;
      return code as number | null;
    },
  };
}
