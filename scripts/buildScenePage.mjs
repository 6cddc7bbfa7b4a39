// Bundles the 3D view for phones, into the folder that their loopback server has its pages in.
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { build } from 'vite'

import { rootedImport, sourceFolder } from './sourceRoots.cjs'

const root = path.join(sourceFolder, '../web')

export const buildScenePage = ({ outDir }) =>
  build({
    configFile: false,
    logLevel: 'error',
    root,
    publicDir: false,
    base: './',
    resolve: {
      alias: [
        {
          find: '/viewer/scene/browserHost',
          replacement: `${sourceFolder}/viewer/scene/phoneHost`
        },
        { find: rootedImport, replacement: `${sourceFolder}/$1` }
      ]
    },
    build: {
      outDir,
      emptyOutDir: true,
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      rolldownOptions: { input: path.join(root, 'scene.html') }
    }
  })

if (process.argv[1] === fileURLToPath(import.meta.url))
  void buildScenePage({
    outDir: path.join(sourceFolder, '../build/phone-assets/engine/scene')
  })
