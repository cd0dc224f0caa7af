// Builds the browser app into dist/web and the command into dist/server.
import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import {build as bundle} from 'esbuild';
import {build as buildSite} from 'vite';

await Promise.all([
  buildSite({configFile: 'vite.config.mjs'}),
  bundle({
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server/main.mjs',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  }),
]);

// The server sends these to browsers that take them.
for (const name of readdirSync('dist/web/assets')) {
  const file = `dist/web/assets/${name}`;
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
}
