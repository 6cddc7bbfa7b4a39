// Writes the list that the Licences screen shows. With --check it only says whether that is current.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { projectRoot } from '../system/commands.mjs'
import { bundledPackages, manifestOf } from './bundledPackages.mjs'

const LIST = path.join(projectRoot, 'src/assets/licences.json')

/** A phone wraps lines itself. */
const unwrapped = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n')

const describe = folder => {
  const { name, license, licenses } = manifestOf(folder)
  const text = readdirSync(folder, { withFileTypes: true })
    .filter(file => file.isFile())
    .map(file => file.name)
    .filter(file => /^(licen[cs]e|copying|notice)/i.test(file))
    .sort()
    .map(file => unwrapped(readFileSync(path.join(folder, file), 'utf8')))
    .join('\n\n')
  const licence = license?.type ?? license ?? licenses?.[0].type ?? ''
  return [name, { name, licence, text }]
}

const libraries = [...new Map(bundledPackages().map(describe)).values()].sort(
  (a, b) => a.name.localeCompare(b.name, 'en')
)
const list = `[\n${libraries.map(entry => JSON.stringify(entry)).join(',\n')}\n]\n`

if (!process.argv.includes('--check')) writeFileSync(LIST, list)
else if (readFileSync(LIST, 'utf8') !== list) {
  console.error('The list of licences is stale. Run: npm run build:licences')
  process.exitCode = 1
}
