import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { expect, test } from '@playwright/test'
import type { PreviewServer } from 'vite'

import { Device } from '../support'
import { servePage } from '../support/servePage'

test.describe.configure({ mode: 'default' })

let server: PreviewServer
let device: Device
let outDir: string

test.beforeAll(async () => {
  outDir = mkdtempSync(path.join(os.tmpdir(), 'gismap-contracts-'))
  server = await servePage('contracts/page', outDir, [
    {
      find: '/engine/jobs/jobList',
      replacement: path.resolve('src/tests/contracts/jobList.ts')
    }
  ])
  device = new Device(new URL(server.resolvedUrls!.local[0]).origin)
  await device.start()
})

test.afterEach(() => expect(device.faults.splice(0)).toEqual([]))

test.afterAll(async () => {
  await device.dispose()
  await server.close()
  rmSync(outDir, { recursive: true })
})

for (const name of ['files', 'database', 'engine']) {
  test(`the browser's ${name} adapter keeps its contract`, async () => {
    const { observed, expected } = await device.page.evaluate<any>(
      `check('${name}')`
    )
    expect(observed).toEqual(expected)
  })
}

test('a picked file is read in place, and stored when it is moved', async () => {
  const seen = await device.page.evaluate(`(async () => {
    registerFile('picked/a.txt', new File(['abc'], 'a.txt'))
    const listed = await files.list('picked')
    await files.move('picked/a.txt', 'kept/a.txt')
    return [listed, await files.size('picked'), await files.size('kept/a.txt')]
  })()`)

  expect(seen).toEqual([[{ name: 'a.txt', isFolder: false }], null, 3])
})

test('a commit outlives a killed browser, and an open transaction does not', async () => {
  await device.page.evaluate(`(async () => {
    const db = await databases.open('killed.sqlite', { create: true })
    await db.query('CREATE TABLE t (n)')
    await db.transaction(tx => tx.query('INSERT INTO t VALUES (1)'))
    await db.batch([{ sql: 'BEGIN' }, { sql: 'INSERT INTO t VALUES (2)' }])
  })()`)
  await device.kill()
  await device.start()

  expect(
    await device.page.evaluate(
      `databases.open('killed.sqlite').then(db => db.query('SELECT n FROM t'))`
    )
  ).toEqual([{ n: 1 }])
})

test('a second tab waits for the first to close, then takes over its data', async () => {
  const open = `databases.open('shared.sqlite', { create: true })`
  await device.page.evaluate(
    `${open}.then(db => db.query('CREATE TABLE t (n)'))`
  )
  const second = await device.context.newPage()
  await second.goto(device.url)
  await expect
    .poll(() => second.evaluate('storageStatus.current()'))
    .toBe('otherTab')
  const tables = second.evaluate(
    `${open}.then(db => db.query('SELECT name FROM sqlite_schema'))`
  )

  await device.page.close()
  device.page = second

  expect(await tables).toEqual([{ name: 't' }])
})

test('a window with no lasting storage says so and takes no data', async () => {
  await device.page.addInitScript(
    'StorageManager.prototype.getDirectory = () => Promise.reject(new Error())'
  )
  await device.page.reload()

  const refusal = await device.page.evaluate(
    `databases.open('new.sqlite', { create: true }).catch(error => error.key)`
  )

  expect(refusal).toBe('platform.notLasting.message')
  expect(await device.page.evaluate('storageStatus.current()')).toBe(
    'notLasting'
  )
})
