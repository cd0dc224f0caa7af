import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {reactCompiler} from './scripts/react-compiler.mjs';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const checks = {
  moduleLevelDirective: false,
  bundlerTimings: false,
  ineffectiveDynamicImport: false,
};

/** The entry only starts SQLite. The app's code need not wait for it to run. */
const preloadApp = {
  name: 'preload-app',
  transformIndexHtml(_html, {bundle}) {
    const app = Object.values(bundle).find(({name}) => name === 'showApp');
    const href = `/${app.fileName}`;
    return [
      {tag: 'link', attrs: {rel: 'modulepreload', crossorigin: true, href}},
    ];
  },
};

export default defineConfig({
  root: here('web'),
  logLevel: 'warn',
  define: {global: 'globalThis', __DEV__: 'false', 'process.env': '{}'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: [...EXTENSIONS.map(each => `.web${each}`), ...EXTENSIONS],
  },
  worker: {format: 'es', rolldownOptions: {checks}},
  build: {
    outDir: here('dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    reportCompressedSize: false,
    // react-native-progress ships JSX in .js files.
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks,
    },
  },
  plugins: [
    reactCompiler(),
    react(),
    preloadApp,
    VitePWA({
      injectRegister: 'script-defer',
      registerType: 'autoUpdate',
      manifest: {
        name: 'Prayer Day Planner',
        short_name: 'Day Planner',
        theme_color: '#2E7D32',
        icons: [192, 512].map(size => ({
          src: `/icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
      workbox: {
        globPatterns: ['**/*.{js,css,html,json,wasm,ttf,svg}'],
        maximumFileSizeToCacheInBytes: 8_000_000,
        navigateFallbackDenylist: [/^\/(health|openapi\.json)$/],
        clientsClaim: true,
        skipWaiting: true,
      },
    }),
  ],
});
