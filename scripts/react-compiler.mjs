// The React Compiler for the browser build and for the check that it takes all
// our components. It is slow, so results are kept by the source's content.
import {createHash, randomUUID} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import {extname} from 'node:path';
import {fileURLToPath} from 'node:url';

const require = createRequire(import.meta.url);
const CACHE = fileURLToPath(
  new URL('../node_modules/.cache/react-compiler', import.meta.url),
);
const RECIPE =
  require('babel-plugin-react-compiler/package.json').version +
  readFileSync(new URL(import.meta.url));

function run(source, filename) {
  const refusals = [];
  const logEvent = (_file, {kind, detail, data, fnLoc}) => {
    if (kind === 'CompileError' || kind === 'PipelineError') {
      const place = detail?.primaryLocation?.() ?? detail?.loc ?? fnLoc;
      refusals.push(`${place?.start?.line}: ${detail?.reason ?? data}`);
    }
  };
  const {code} = require('@babel/core').transformSync(source, {
    filename,
    configFile: false,
    babelrc: false,
    parserOpts: {
      plugins: ['typescript', ...(filename.endsWith('x') ? ['jsx'] : [])],
    },
    plugins: [['babel-plugin-react-compiler', {logger: {logEvent}}]],
  });
  return {code, refusals};
}

/** The compiled TypeScript, and why any function was left as it is. */
export function compile(source, filename) {
  if (!filename.endsWith('.tsx') && !/\buse[A-Z]/.test(source)) {
    return {code: source, refusals: []};
  }
  const hash = createHash('sha1').update(RECIPE + extname(filename) + source);
  const file = `${CACHE}/${hash.digest('hex')}.json`;
  if (!existsSync(file)) {
    const unfinished = `${CACHE}/${randomUUID()}`;
    mkdirSync(CACHE, {recursive: true});
    writeFileSync(unfinished, JSON.stringify(run(source, filename)));
    renameSync(unfinished, file);
  }
  return JSON.parse(readFileSync(file, 'utf8'));
}

export const reactCompiler = () => ({
  name: 'react-compiler',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.tsx?$/, exclude: /node_modules/}},
    handler: (source, id) => ({code: compile(source, id).code, map: null}),
  },
});
