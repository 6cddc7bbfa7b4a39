import { execFile } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'

import { gradient, point } from '../../styling/support'
import { expect, geojsonFile, openLayer, pixelsOf, test } from '../../support'
import { startGismap } from '../desktop'
import { ROOT } from '../host'

/** As in a user's shell, which `npm run` is not. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|command|config_local)/.test(name)
  )
)
env.PATH = env
  .PATH!.split(path.delimiter)
  .filter(folder => !folder.startsWith(ROOT))
  .join(path.delimiter)

const run = async (cwd: string, program: string, ...args: string[]) =>
  (await promisify(execFile)(program, args, { cwd, env })).stdout

const SOURCES: Record<string, (folder: string) => Promise<string>> = {
  'the tarball': async folder => {
    await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder)
    return path.join(folder, fs.readdirSync(folder)[0])
  },
  // It holds the last commit, and not the working tree.
  'a git URL': async () => `git+${pathToFileURL(ROOT)}`
}

for (const [name, locate] of Object.entries(SOURCES)) {
  test(`installed from ${name}, gismap converts a file and opens it on the map`, async ({
    newDevice
  }) => {
    const cwd = fs.mkdtempSync(path.join(os.tmpdir(), 'gismap-install-'))
    try {
      const source = await locate(cwd)
      await run(cwd, 'npm', 'install', '--global', '--prefix', cwd, source)
      expect(
        await run(cwd, 'npm', 'ls', '--global', '--prefix', cwd, '--all')
      ).not.toMatch(/react|metro|babel|vite/)

      const gismap = path.join(cwd, 'bin/gismap')
      const { buffer } = geojsonFile('pts', gradient(10, 10, point))
      fs.writeFileSync(path.join(cwd, 'pts.geojson'), buffer)
      await run(cwd, gismap, 'convert', 'pts.geojson', 'pts.gpkg')
      expect(
        JSON.parse(await run(cwd, gismap, 'info', 'pts.gpkg', '--json')).layers
      ).toMatchObject([{ name: 'pts', count: 100 }])

      const { url, stop } = await startGismap(
        [gismap, '--no-open', 'pts.gpkg'],
        { cwd }
      )
      try {
        const { page } = await newDevice({ url })
        await expect
          .poll(async () => (await pixelsOf(page, ['#e0561b']))[0].length)
          .toBeGreaterThan(1000)
        await openLayer(page, 'pts', 'Attribute Table')
        await expect(page.getByText(/100 rows/)).toBeVisible()
      } finally {
        stop()
      }
    } finally {
      fs.rmSync(cwd, { recursive: true, force: true })
    }
  })
}
