// The real SQLite build, as a script that Jest can run. Loading it through Node's own `require`
// would not do: it checks `instanceof Function`, which fails across Jest's sandbox.
const fs = require('node:fs')
const path = require('node:path')
const { pathToFileURL } = require('node:url')

const file = path.join(
  path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json')),
  'dist/node.mjs'
)
const script = fs
  .readFileSync(file, 'utf8')
  .replaceAll('import.meta.url', JSON.stringify(pathToFileURL(file).href))
  .replace('await import("node:module")', 'load("node:module")')
  .replace(/export \{ (\w+) as default \}/, 'return $1')

module.exports = {
  __esModule: true,
  default: new Function('load', `'use strict';${script}`)(require)
}
