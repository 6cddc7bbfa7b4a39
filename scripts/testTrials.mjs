// Runs one of the slow trials in e2e/reach/trials: `installs` or `browsers`.
import { ensureBrowser } from './system/browser.mjs'
import { run } from './system/commands.mjs'
import { ensureDebian, ensureNodeModules } from './system/install.mjs'

const [trial, ...options] = process.argv.slice(2)

ensureNodeModules()
if (trial === 'installs') ensureBrowser()
else {
  ensureDebian('firefox-esr', 'webkit2gtk-driver', 'xvfb', 'imagemagick')
  run('npm', ['run', '--silent', 'build'])
}
run('npx', [
  'playwright',
  'test',
  ...['--config', 'e2e/reach/trials'],
  trial,
  ...options
])
