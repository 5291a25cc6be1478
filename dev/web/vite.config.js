import path from 'node:path';
import {defineConfig, transformWithOxc} from 'vite';

const root = import.meta.dirname;
const PAGES = ['index.html', 'app.html', 'headless.html'];

// Libraries ship their browser halves as .web.js files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'};

/** React Native code keeps JSX in .js files, where Vite expects none. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: [/node_modules/, /^\0/]}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root,
    appType: 'mpa',
    envDir: false,
    cacheDir: path.join(root, '../../node_modules/.vite'),
    clearScreen: false,
    logLevel: 'warn',
    plugins: [jsxInJs],
    define,
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      // The scan cannot see this import, and finding it late reloads the page.
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      // It would also ask for optional peers that are not installed.
      modulePreload: false,
      chunkSizeWarningLimit: 2500,
      rolldownOptions: {
        input: PAGES.map(page => path.join(root, page)),
        moduleTypes,
        // Libraries' 'use client' means nothing without a server renderer.
        checks: {moduleLevelDirective: false},
      },
    },
  };
});
