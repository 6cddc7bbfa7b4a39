import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

type Command = [program: string, ...args: string[]]

/** These can show a page in a window of its own. */
const CHROMIUM_FAMILY = /chrom|edge|brave|vivaldi/i

const onWindows = (program: string): string[] =>
  ['ProgramFiles', 'ProgramFiles(x86)', 'LocalAppData'].flatMap(name => {
    const folder = process.env[name]
    return folder ? path.join(folder, program) : []
  })

const onMac = (name: string): string =>
  `/Applications/${name}.app/Contents/MacOS/${name}`

/** The best first, and last whatever opens the user's default browser. */
const browsers = (): string[] => {
  if (process.platform === 'win32')
    return [
      ...onWindows('Google/Chrome/Application/chrome.exe'),
      ...onWindows('Microsoft/Edge/Application/msedge.exe'),
      'explorer.exe'
    ]
  if (process.platform === 'darwin')
    return [
      ...['Google Chrome', 'Chromium', 'Microsoft Edge', 'Brave Browser'].map(
        onMac
      ),
      'open'
    ]
  return [
    'google-chrome',
    'chromium',
    'chromium-browser',
    'microsoft-edge',
    'brave-browser',
    'xdg-open'
  ]
}

const starts = async ([program, ...args]: Command): Promise<boolean> => {
  const child = spawn(program, args, { detached: true, stdio: 'ignore' })
  child.unref()
  return once(child, 'spawn').then(
    () => true,
    () => false
  )
}

/** `BROWSER` names the one to use. False if none could be started. */
export const openWindow = async (url: string): Promise<boolean> => {
  const chosen = process.env.BROWSER
  for (const browser of chosen ? [chosen] : browsers()) {
    const hasWindows = CHROMIUM_FAMILY.test(path.basename(browser))
    if (await starts([browser, hasWindows ? `--app=${url}` : url])) return true
  }
  return false
}
