// Bundles the page that runs the engine on phones. Gradle and Xcode ship the folder as assets.
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { build } from 'vite'

import { rootedImport, sourceFolder } from './sourceRoots.cjs'
import { workerBuild } from './workerBuild.mjs'

export const buildEnginePage = ({ outDir, alias = [] }) =>
  build({
    configFile: false,
    logLevel: 'error',
    root: path.join(sourceFolder, 'engine/host/page'),
    // The page is served behind a path that is new at each start.
    base: './',
    resolve: {
      alias: [
        ...alias,
        { find: rootedImport, replacement: `${sourceFolder}/$1` }
      ]
    },
    worker: workerBuild,
    build: { outDir, emptyOutDir: true, modulePreload: false }
  })

if (process.argv[1] === fileURLToPath(import.meta.url))
  void buildEnginePage({
    outDir: path.join(sourceFolder, '../build/phone-assets/engine')
  })
