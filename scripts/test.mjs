import { ensureBrowser } from './system/browser.mjs'
import { run } from './system/commands.mjs'
import { ensureDebian, ensureNodeModules } from './system/install.mjs'

const [mode, ...filters] = process.argv.slice(2)

ensureNodeModules()
ensureBrowser()
// The phone's loopback server, and the independent checker of exported files.
ensureDebian('lighttpd', 'lighttpd-mod-webdav', 'python3-gdal', 'gdal-bin')
run('npm', ['run', '--silent', 'build'])

if (mode === '--e2e') run('npx', ['playwright', 'test', ...filters])
else {
  run('npx', ['jest'])
  // CI runs the tagged ones apart, which keeps this command under ten minutes on two cores.
  run('npx', ['playwright', 'test', '--grep-invert', '@services|@long'])
}
