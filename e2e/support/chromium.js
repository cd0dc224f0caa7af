const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

if (!executablePath) {
  throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
}

exports.launchOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic'],
};
