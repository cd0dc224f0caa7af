// Bundles the app for both phones as a release build does, with Metro and then
// hermesc. It catches imports and syntax that only the browser accepts.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

const OUT = 'build/bundles';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (command, args) =>
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
const megabytes = path => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

mkdirSync(OUT, {recursive: true});
for (const platform of ['android', 'ios']) {
  const [script, bytecode] = ['jsbundle', 'hbc'].map(
    ending => `${OUT}/${platform}.${ending}`,
  );
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--assets-dest=${OUT}/${platform}`,
  ]);
  // -w: it would warn of each global that React Native defines at run time.
  const flags = ['-emit-binary', '-O', '-w', '-out', bytecode];
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [...flags, script]);
  console.log(
    `${platform}: ${megabytes(script)} of JavaScript, ${megabytes(bytecode)} of bytecode`,
  );
}
