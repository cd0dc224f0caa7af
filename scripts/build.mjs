// Builds the browser app into dist/web and the command into dist/server.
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
