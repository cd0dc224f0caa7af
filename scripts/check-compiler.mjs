// Fails if the React Compiler refuses a component or hook, which would then
// render more often than its neighbours with no other sign.
import {readFileSync, readdirSync} from 'node:fs';
import {compile} from './react-compiler.mjs';

const files = readdirSync('src', {recursive: true})
  .filter(name => /\.tsx?$/.test(name) && !/\.test\.|testing/.test(name))
  .map(name => `src/${name}`);

for (const file of ['App.tsx', ...files]) {
  const {refusals} = compile(readFileSync(file, 'utf8'), file);
  for (const refusal of new Set(refusals)) {
    console.error(`${file}:${refusal}`);
    process.exitCode = 1;
  }
}
