import fs from 'node:fs'

import type { Page } from '@playwright/test'
import { unzipSync } from 'fflate'

import { addUrl, fill, test } from '../offline/support'
import { createProject, expect, mapDrawn, openMenu, tap } from '../support'
import { download } from './localFeatures'

const SECRET = 'open-sesame'

/** All that the origin keeps in the browser, as text. */
const storedText = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>(
        done => (request.onsuccess = () => done(request.result))
      )
    const texts = [JSON.stringify([localStorage, sessionStorage])]
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name!))
      for (const store of db.objectStoreNames) {
        const all = db.transaction(store).objectStore(store).getAll()
        texts.push(JSON.stringify(await result(all)))
      }
    }
    const readFolder = async (folder: FileSystemDirectoryHandle) => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await readFolder(entry)
        else texts.push(await (await entry.getFile()).text())
      }
    }
    await readFolder(await navigator.storage.getDirectory())
    return texts.join('\n')
  })

test('keys, passwords and headers reach no setting, file, log or package @long', async ({
  device: { page, context },
  server
}) => {
  const logs: string[] = []
  context.on('console', message => logs.push(message.text()))
  await createProject(page)
  await addUrl(page, `${server.url}/xyz/{z}/{x}/{y}.png`, {
    'Layer name': 'Imagery',
    'Header name': 'X-Key',
    'Header value': SECRET
  })
  await mapDrawn(page)
  expect(server.requests.at(-1)!.headers['x-key']).toBe(SECRET)

  await openMenu(page, 'Settings')
  await page.getByLabel('Geocoder key').fill(SECRET)
  await tap(page, 'Add Connection')
  await fill(page, 'Name', 'Office database')
  await fill(page, 'URL', `${server.url}/sql`)
  await fill(page, 'User', 'ana')
  await page.getByLabel('Password').fill(SECRET)
  await tap(page, 'Save')
  await expect(page.getByText('Office database')).toBeVisible()
  await tap(page, 'Back')

  await openMenu(page, 'Share Project')
  const entries = unzipSync(
    fs.readFileSync(await download(page, 'Share Package'))
  )
  const packaged = String(Buffer.concat(Object.values(entries)))
  expect(packaged).toContain('X-Key')

  let stored = ''
  // A file that the app is writing cannot be read meanwhile.
  await expect(async () => {
    stored = await storedText(page)
    for (const plain of ['Office database', 'X-Key'])
      expect(stored.includes(plain), plain).toBe(true)
  }).toPass()
  for (const form of [SECRET, btoa(`ana:${SECRET}`)])
    expect(
      [stored, packaged, ...logs].map(text => text.includes(form))
    ).not.toContain(true)
})
