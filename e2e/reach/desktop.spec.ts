import { execFile, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { promisify } from 'node:util'

import manifest from '../../package.json' with { type: 'json' }
import { pointShapefile } from '../files/support'
import { expect, tap, test } from '../support'
import { startGismap } from './desktop'
import { ROOT } from './host'

const BIN = path.join(ROOT, 'cli/gismap.mjs')

/** Sends the path as it is, where `fetch` would tidy it. */
const statusOf = async (url: URL, options: http.RequestOptions) => {
  const [response] = await once(http.request(url, options).end(), 'response')
  response.resume()
  return response.statusCode
}

test('gismap opens the named files in a window of its own, and serves nothing else @long', async ({
  newDevice
}, testInfo) => {
  const cwd = testInfo.outputPath()
  const write = (name: string, content: string | Uint8Array) =>
    fs.writeFileSync(path.join(cwd, name), content, { mode: 0o755 })
  const parts = pointShapefile(9, 50)
  for (const part of ['shp', 'shx', 'dbf'])
    write(`wells.${part}`, parts[`a.${part}`])
  write('höfe #1.csv', 'name,lon,lat\na,9.1,50\nb,9.2,50.1')
  write('private.txt', 'not named')
  write('chromium', '#!/bin/sh\necho "$@" > opened.part; mv opened.part opened')

  const { url, stop } = await startGismap(
    [process.execPath, BIN, 'wells.shp', 'höfe #1.csv'],
    { cwd, env: { BROWSER: path.join(cwd, 'chromium') } }
  )
  try {
    const opened = path.join(cwd, 'opened')
    await expect.poll(() => fs.existsSync(opened)).toBe(true)
    expect(fs.readFileSync(opened, 'utf8')).toBe(`--app=${url}\n`)

    const address = new URL(url)
    const handed = `/handed/${address.searchParams.get('open')}/`
    const status = (path: string, options = {}) =>
      statusOf(address, { path, ...options })
    expect(await status(`${handed}3`)).toBe(200)
    for (const path of [
      `${handed}4`,
      `${handed}private.txt`,
      '/handed/other/0',
      '/private.txt',
      '/../cli/index.mjs',
      '/%2e%2e/%2e%2e/package.json'
    ])
      expect(await status(path), path).toBe(404)
    expect(await status('/', { method: 'PUT' })).toBe(405)
    expect(await status(handed, { headers: { Host: 'other.test' } })).toBe(403)
    expect(await status('/', { headers: { Range: 'bytes=9-2' } })).toBe(200)

    const { page } = await newDevice({ url })
    await tap(page, 'Add 2 layers')
    await expect(page.getByText(/^Added/).first()).toBeVisible()
    await page.reload()
    await expect(page.getByText(/^2 layers/)).toHaveCount(1)

    const gismap = (...args: string[]) =>
      spawnSync(process.execPath, [BIN, ...args], {
        cwd,
        encoding: 'utf8',
        env: { ...process.env, PORT: address.port }
      })
    expect(gismap('--version').stdout).toBe(`${manifest.version}\n`)
    expect(gismap('--help').stdout).toContain('--no-open')

    write('later.csv', 'name,lon,lat\nc,9.3,50')
    const joined = gismap('--no-open', 'later.csv')
    expect(joined.status).toBe(0)
    const second = await page.context().newPage()
    await second.goto(/http:\S+/.exec(joined.stdout)![0])
    await page.close()
    await tap(second, 'Add layer')
    await expect(second.getByText('Added later')).toBeVisible()

    const stranger = http.createServer((_, answer) => answer.end('Hello'))
    await once(stranger.listen(0, '127.0.0.1'), 'listening')
    const { port } = stranger.address() as AddressInfo
    await expect(
      promisify(execFile)(process.execPath, [BIN, '--no-open'], {
        env: { ...process.env, PORT: String(port) }
      }).finally(() => stranger.close())
    ).rejects.toThrow(`Cannot serve on port ${port}`)
    expect(gismap('absent.gpkg')).toMatchObject({
      status: 1,
      stderr: 'absent.gpkg is not a file that can be read.\n'
    })
  } finally {
    stop()
  }
})
