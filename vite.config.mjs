import path from 'node:path'

import { transformAsync } from '@babel/core'
import { defineConfig } from 'vite'

import { rootedImport, sourceFolder } from './scripts/sourceRoots.cjs'

const USES_WORKLETS =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list)\/.*\.js$/

/** Without this Babel pass a drag silently does nothing. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: USES_WORKLETS,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { disableSourceMaps: true, omitNativeOnlyData: true }
          ]
        ]
      })
      return { code: result.code, map: null }
    }
  }
}

export default defineConfig({
  root: 'web',
  base: './',
  plugins: [worklets],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined'
  },
  resolve: {
    alias: [
      { find: rootedImport, replacement: path.join(sourceFolder, '$1') },
      { find: /^react-native$/, replacement: 'react-native-web' }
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
  worker: { format: 'es' },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // Some React Native libraries ship JSX in .js files.
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } }
  }
})
