// Rebuilds src/assets/map: `npx tsx scripts/mapAssets/build.mjs [basemap] [glyphs] [sprite]`.
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { projectRoot } from '../system/commands.mjs'
import { buildBasemap } from './basemap.mjs'
import { buildGlyphs, FONTS } from './glyphs.mjs'
import { buildSprite } from './sprite.mjs'

const folder = path.join(projectRoot, 'src/assets/map')
const steps = {
  basemap: buildBasemap,
  glyphs: buildGlyphs,
  sprite: buildSprite
}

const asked = process.argv.slice(2)
for (const name of asked.length > 0 ? asked : Object.keys(steps)) {
  await steps[name](folder)
}

const files = readdirSync(folder, { recursive: true })
  .filter(
    name =>
      name !== 'contents.json' && statSync(path.join(folder, name)).isFile()
  )
  .sort()
const hash = createHash('sha256')
for (const name of files) hash.update(readFileSync(path.join(folder, name)))

const contents = {
  version: hash.digest('hex').slice(0, 12),
  fonts: Object.keys(FONTS),
  files
}
writeFileSync(
  path.join(folder, 'contents.json'),
  JSON.stringify(contents, null, 2) + '\n'
)
