// Fails if the React Compiler refuses a component or hook, which would then
// render more often than its neighbours with no other sign.
import {readFileSync, readdirSync} from 'node:fs';
import {compile} from './react-compiler.mjs';

// A map that a closure fills is built once for good, and so goes stale.
const LASTING_MAP = /sentinel"\)\) \{\s*\w+ = new (Weak)?(Map|Set)\(\)/;

const files = readdirSync('src', {recursive: true})
  .filter(name => /\.tsx?$/.test(name) && !/\.test\.|testing/.test(name))
  .map(name => `src/${name}`);

for (const file of ['App.tsx', ...files]) {
  const {code, refusals} = compile(readFileSync(file, 'utf8'), file);
  if (LASTING_MAP.test(code)) {
    refusals.push(' Build this Map or Set outside the component or hook');
  }
  for (const refusal of new Set(refusals)) {
    console.error(`${file}:${refusal}`);
    process.exitCode = 1;
  }
}
