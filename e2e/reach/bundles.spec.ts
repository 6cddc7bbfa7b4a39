import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import {
  codeFilesIn,
  refuseStrayAddresses
} from '../../scripts/privacy/addresses.mjs'
import { expect, test } from '../support'
import { ROOT } from './host'

test('the built app and command hold no address that they could call unasked @long', () => {
  const planted = test.info().outputPath('planted.js')
  fs.writeFileSync(planted, 'fetch("https://tiles.provider.org/style.json")')
  expect(() => refuseStrayAddresses([planted])).toThrow('tiles.provider.org')

  const files = codeFilesIn(path.join(ROOT, 'dist'))
  expect(files.length).toBeGreaterThan(50)
  refuseStrayAddresses(files)
})

test('About lists the licences of the libraries in use @long', () => {
  const check = ['scripts/licences/build.mjs', '--check']
  expect(
    spawnSync(process.execPath, check, { cwd: ROOT, encoding: 'utf8' })
  ).toMatchObject({ status: 0, stderr: '' })
})
