// Runs the tests that need real servers. Each test starts its own on loopback, and stops it.
import { ensureBrowser } from './system/browser.mjs'
import { run } from './system/commands.mjs'
import { ensureDebian, ensureNodeModules } from './system/install.mjs'
import { ensurePython } from './system/python.mjs'
import { ensureTrino } from './system/trino.mjs'

ensureNodeModules()
ensureBrowser()
ensureDebian(
  'cgi-mapserver',
  'postgresql-15-postgis-3',
  'python3-qgis',
  'gdal-bin'
)
ensurePython()
ensureTrino()
// A filter names browser tests.
if (process.argv.length === 2)
  run('npx', [
    'jest',
    '--testPathIgnorePatterns=node_modules',
    '--testPathPattern=[.]services[.]spec'
  ])
run('npm', ['run', '--silent', 'build'])
run('npx', [
  'playwright',
  'test',
  '--grep',
  '@services',
  ...process.argv.slice(2)
])
