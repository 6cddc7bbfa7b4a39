// Makes the bundled CRS table, and the check points of its tests, from PROJ's database.
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import path from 'node:path'

import { runnerImport } from 'vite'

import { rootedImport, sourceFolder } from '../sourceRoots.cjs'
import { ensureConda } from '../system/install.mjs'

const environment = ensureConda('proj', ['pyproj', 'sqlite>=3.50'])
const here = name => path.join(import.meta.dirname, name)
const save = (name, text) =>
  writeFileSync(path.join(sourceFolder, 'geo/crs', name), text)
const python = script =>
  execFileSync(path.join(environment, 'bin/python'), [here(script)], {
    env: {
      ...process.env,
      PROJ_DATA: path.join(environment, 'share/proj'),
      PROJ_NETWORK: 'OFF'
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity
  })

const { module } = await runnerImport(here('packTable.ts'), {
  resolve: {
    alias: [{ find: rootedImport, replacement: path.join(sourceFolder, '$1') }]
  }
})
const table = module.packTable(JSON.parse(python('readProj.py')))
save('table.generated.json', JSON.stringify(table))
save('checkPoints.generated.json', python('checkPoints.py'))
console.log(
  `${table.rows.length} coordinate systems from PROJ ${table.projVersion}`
)
