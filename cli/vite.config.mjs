import path from 'node:path'

import { defineConfig } from 'vite'

import { rootedImport, sourceFolder } from '../scripts/sourceRoots.cjs'

export default defineConfig({
  root: import.meta.dirname,
  resolve: {
    alias: [{ find: rootedImport, replacement: path.join(sourceFolder, '$1') }]
  },
  // These find their WebAssembly beside their own modules.
  ssr: { noExternal: true, external: ['@sqlite.org/sqlite-wasm', 'laz-perf'] },
  build: {
    ssr: 'index.ts',
    outDir: '../dist/cli',
    emptyOutDir: true,
    rolldownOptions: {
      checks: { pluginTimings: false },
      output: {
        entryFileNames: '[name].mjs',
        chunkFileNames: '[name]-[hash].mjs'
      }
    }
  }
})
