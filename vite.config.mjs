import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship their browser code in .web.* files, and JSX in .js files.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('web'),
  publicDir: resolvePath('web/public'),
  cacheDir: resolvePath('build/node_modules/.vite'),
  base: '/app/',
  plugins: [jsxInJsPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: resolvePath('build/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    // The libraries' 'use client' directives mean nothing without server rendering.
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
