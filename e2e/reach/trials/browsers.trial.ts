import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { text } from 'node:stream/consumers'

import { buildSync } from 'esbuild'

import { writeServiceWorker } from '../../../scripts/serviceWorkerPlugin.mjs'
import { expect, pixelsIn, test } from '../../support'
import { BUILT_APP, startHost } from '../host'

const FIREFOX_SETTINGS = {
  'browser.aboutwelcome.enabled': false,
  'browser.preonboarding.enabled': false,
  'browser.shell.checkDefaultBrowser': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'webgl.force-enabled': true,
  // Keeps Firefox from calling its own services.
  'network.dns.disabled': true
}

/** The command that opens an address with a profile that lasts. */
const BROWSERS: Record<string, (profile: string) => string[]> = {
  Firefox: profile => {
    fs.writeFileSync(
      path.join(profile, 'user.js'),
      Object.entries(FIREFOX_SETTINGS)
        .map(([name, value]) => `user_pref("${name}", ${value});\n`)
        .join('')
    )
    return ['firefox-esr', '--no-remote', '--profile', profile]
  },
  WebKit: () => [
    /\S+\/MiniBrowser/.exec(
      String(execFileSync('dpkg', ['-S', 'webkit2gtk-4.1/MiniBrowser']))
    )![0],
    // Safari has these on. WebKitGTK does not.
    '--features=+FileSystem,+AccessHandle,+FileSystemWritableStream,+StorageAPI,+StorageAPIEstimate'
  ]
}

const startScreen = async () => {
  const server = spawn('Xvfb', '-displayfd 1 -screen 0 1280x900x24'.split(' '))
  const display = `:${String(await once(server.stdout, 'data')).trim()}`
  return {
    display,
    picture: () =>
      execFileSync(
        'import',
        ['-display', display, '-window', 'root', 'png:-'],
        {
          maxBuffer: 1e8
        }
      ),
    stop: () => server.kill()
  }
}

const standInForSyncHandles = (folder: string) => {
  const standIn = fs.readFileSync(`${import.meta.dirname}/syncHandles.js`)
  for (const name of fs.readdirSync(`${folder}/assets`)) {
    const file = `${folder}/assets/${name}`
    if (/^(engine|storage)\.worker/.test(name))
      fs.writeFileSync(file, `${standIn}${fs.readFileSync(file)}`)
  }
}

/** A copy of the built app whose page also loads the job. */
const buildSite = (folder: string, reportUrl: string, browser: string) => {
  fs.cpSync(BUILT_APP, folder, { recursive: true })
  buildSync({
    entryPoints: [path.join(import.meta.dirname, 'coreJob.ts')],
    outdir: folder,
    bundle: true,
    format: 'esm',
    define: { REPORT_URL: JSON.stringify(reportUrl) }
  })
  fs.appendFileSync(
    path.join(folder, 'index.html'),
    '<script type="module" src="./coreJob.js"></script>'
  )
  if (browser === 'WebKit') standInForSyncHandles(folder)
  writeServiceWorker(folder)
  return folder
}

for (const [name, command] of Object.entries(BROWSERS)) {
  test(`${name} does the core job, offline and over restarts`, async () => {
    const output = test.info().outputPath.bind(test.info())
    const screen = await startScreen()
    let visit = 0
    const listener = http.createServer(async (request, response) => {
      const detail = await text(request)
      const answers: Record<string, () => unknown> = {
        '/visit': () => visit,
        '/pixels': () => pixelsIn(screen.picture(), [detail])[0].length,
        '/passed': () => console.log(`${name}: ${detail}`),
        '/done': () => listener.emit('outcome', 'done'),
        '/failed': () => listener.emit('outcome', detail)
      }
      response.setHeader('Access-Control-Allow-Origin', '*')
      response.end(String(answers[request.url!]?.()))
    })
    await once(listener.listen(0, '127.0.0.1'), 'listening')
    const { port } = listener.address() as AddressInfo
    const host = await startHost(
      buildSite(output('site'), `http://127.0.0.1:${port}/`, name)
    )
    const home = output('profile')
    fs.mkdirSync(home)
    const [program, ...args] = command(home)

    try {
      for (; visit < 3; visit++) {
        const browser = spawn(program, [...args, host.url], {
          env: { PATH: process.env.PATH, HOME: home, DISPLAY: screen.display },
          stdio: 'ignore'
        })
        const exit = once(browser, 'exit')
        const [outcome] = await Promise.race([
          once(listener, 'outcome', { signal: AbortSignal.timeout(180_000) }),
          exit
        ]).finally(() => {
          fs.writeFileSync(output(`visit-${visit}.png`), screen.picture())
          browser.kill()
        })
        await exit
        expect(outcome).toBe('done')
        host.stop()
      }
    } finally {
      host.stop()
      listener.close()
      screen.stop()
    }
  })
}
