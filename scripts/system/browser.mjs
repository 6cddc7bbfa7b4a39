import { findOnPath, run } from './commands.mjs'
import { ensureDebian } from './install.mjs'

/** The headless shell comes first, as it starts in half the time. Undefined means Playwright's own Chromium. */
const browserPath = () =>
  process.env.CHROMIUM_PATH ??
  findOnPath(
    'chromium-headless-shell',
    'chromium',
    'google-chrome',
    'chromium-browser'
  )

export const ensureBrowser = () => {
  if (browserPath() || ensureDebian('chromium-headless-shell')) return
  run('npx', ['playwright', 'install', 'chromium'])
}

export const launchOptions = () => ({
  executablePath: browserPath(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run'
  ]
})
