const { readdirSync } = require('node:fs')
const path = require('node:path')

const sourceFolder = path.join(__dirname, '..', 'src')
const topLevelFolders = readdirSync(sourceFolder, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name)

/** Matches `/ui/Button` and its kin, and no other absolute path. */
const rootedImport = new RegExp(`^/((?:${topLevelFolders.join('|')})(?:/.*)?)$`)

module.exports = { rootedImport, sourceFolder }
