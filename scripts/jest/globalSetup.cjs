const path = require('node:path')

const esbuild = require('esbuild')

const { sourceFolder } = require('../sourceRoots.cjs')

/** Engine jobs run in a thread outside Jest, so they are bundled once for the whole run. */
module.exports = async () => {
  const outfile = path.join(sourceFolder, '../.cache/jest/nodeEngine.mjs')
  await esbuild.build({
    entryPoints: [path.join(sourceFolder, 'tests/nodeEngine.worker.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    tsconfig: path.join(sourceFolder, '../tsconfig.json'),
    external: [
      '@sqlite.org/sqlite-wasm',
      '@jitl/quickjs-wasmfile-release-sync'
    ],
    banner: {
      js: "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);"
    }
  })
  process.env.NODE_ENGINE_BUNDLE = outfile
}
