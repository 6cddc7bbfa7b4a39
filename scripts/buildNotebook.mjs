// Builds the files that the notebook package ships: its page, its widget and the rules of a style.
import { copyFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { buildSync } from 'esbuild'

import { writeStandalonePage } from './buildStandalonePage.mjs'
import { sourceFolder } from './sourceRoots.cjs'
import { pythonRoot } from './system/python.mjs'

const built = name =>
  path.join(pythonRoot, 'notebook/gismap_notebook/static', name)

const bundle = name =>
  buildSync({
    entryPoints: [path.join(sourceFolder, 'viewer/notebook', name)],
    bundle: true,
    format: 'esm',
    write: false
  }).outputFiles[0].text

writeStandalonePage(built('page.html'), 'viewer/notebook/main.ts')
writeFileSync(built('widget.js'), bundle('widget.ts'))
copyFileSync(
  path.join(sourceFolder, 'assets/map/basemap.pmtiles'),
  built('basemap.pmtiles')
)

const { styleOptionsSchema } = await import(
  `data:text/javascript,${encodeURIComponent(bundle('document.ts'))}`
)
writeFileSync(
  built('style.json'),
  JSON.stringify(styleOptionsSchema.toJSONSchema({ io: 'input' }))
)
