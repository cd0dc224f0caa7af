const {spawn} = require('node:child_process');

/**
 * Builds and serves the demo on a free port. Its address takes the sample's
 * options: `${url}/?tasks=3000&entries=3000&olderTasks=500&premium=false`.
 *
 * @returns {Promise<{url: string, stop(): void}>}
 */
function startDemo() {
  const demo = spawn(process.execPath, ['scripts/demo.mjs'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {...process.env, PORT: '0'},
  });
  return new Promise((resolve, reject) => {
    demo.once('exit', code => reject(new Error(`The demo ended with ${code}`)));
    demo.stdout.on('data', text => {
      const [url] = String(text).match(/http:\S+/) ?? [];
      if (url) {
        resolve({url, stop: () => demo.kill()});
      }
    });
  });
}

module.exports = {startDemo};
