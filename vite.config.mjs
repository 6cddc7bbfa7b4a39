import path from 'node:path'

import { defineConfig } from 'vite'

import { standalonePagePlugin } from './scripts/buildStandalonePage.mjs'
import { serviceWorkerPlugin } from './scripts/serviceWorkerPlugin.mjs'
import { rootedImport, sourceFolder } from './scripts/sourceRoots.cjs'
import { workerBuild } from './scripts/workerBuild.mjs'
import { workletsPlugin } from './scripts/workletsPlugin.mjs'

export default defineConfig({
  root: 'web',
  base: './',
  plugins: [workletsPlugin, standalonePagePlugin, serviceWorkerPlugin],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined'
  },
  resolve: {
    alias: [
      { find: rootedImport, replacement: path.join(sourceFolder, '$1') },
      {
        find: /^react-native$/,
        replacement: path.join(import.meta.dirname, 'web/reactNative.js')
      }
    ],
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.mjs',
      '.js',
      '.json'
    ]
  },
  worker: workerBuild,
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // Some React Native libraries ship JSX in .js files.
    rolldownOptions: {
      input: ['index.html', 'scene.html'].map(page =>
        path.join(import.meta.dirname, 'web', page)
      ),
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false },
      onLog: (level, log, report) =>
        log.code !== 'MODULE_LEVEL_DIRECTIVE' && report(level, log)
    }
  }
})
