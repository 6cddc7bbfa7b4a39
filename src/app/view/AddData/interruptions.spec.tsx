import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { listLayers, unsentEdits } from '/app/domain/layers/services'
import type { Engine } from '/libs/engine/types'
import {
  fromApp,
  PATIENCE,
  press,
  renderApp,
  restartApp,
  see
} from '/tests/app'
import { device } from '/tests/device'
import { GEOARROW } from '/tests/formatExamples'
import { phone } from '/tests/phone'
import { add, newSurvey, point } from '/tests/survey'

const offered = (name: string, content: string | Uint8Array): string => {
  const file = path.join(phone.folder('downloads'), name)
  fs.writeFileSync(file, content)
  return file
}

/** Resolves when the real job reports progress, and keeps its result from the app. */
const midway = (job: string): Promise<void> => {
  const { engine } = fromApp<{ engine: Engine }>('/libs/engine')
  const { run } = engine
  return new Promise(reached => {
    engine.run = (name, files, params, options = {}) => {
      if (name !== job) return run(name, files, params, options)
      engine.run = run
      const stopped = new Promise<never>((_, reject) =>
        options.signal!.addEventListener('abort', reject)
      )
      const onProgress = () => reached()
      return Promise.all([
        run(name, files, params, { ...options, onProgress }),
        stopped
      ]).then(([result]) => result)
    }
  })
}

const storedFiles = (folder: string): string[] =>
  fs
    .readdirSync(phone.folder('documents'), {
      recursive: true,
      withFileTypes: true
    })
    .filter(entry => entry.isFile() && entry.parentPath.includes(folder))
    .map(({ name }) => name)
    .filter(name => !/-(wal|shm|journal)$/.test(name))

it('leaves nothing of a cancelled export, or of an import that is cancelled or killed', async () => {
  const trees = await newSurvey()
  await add(trees, { geometry: point(10, 50) })
  const large = offered(
    'large.geojsonl',
    '{"type":"Point","coordinates":[10,50]}\n'.repeat(50_000)
  )
  await renderApp()
  await press(/^Survey/)

  await press('More')
  await press(/^Export/)
  await see('1 feature')
  const exporting = midway('exportLayers')
  await press('Export')
  await exporting
  await press('Cancel')
  await screen.findByRole(
    'button',
    { name: 'Export', disabled: false },
    PATIENCE
  )
  expect(screen.queryByRole('alert')).toBeNull()
  expect(device.shared).toEqual([])
  expect(await unsentEdits(trees)).toBe(1)
  await press('Back')

  const before = storedFiles(trees.projectId)
  const startImport = async () => {
    const importing = midway('importLayers')
    device.filesToPick.push([large])
    await press('Choose files')
    await importing
  }
  await press('Add Data')
  await startImport()
  await press('Cancel')
  await see('Choose files')
  expect(screen.queryByRole('alert')).toBeNull()
  expect(await listLayers(trees.projectId)).toHaveLength(1)

  await startImport()
  await restartApp()
  await see(/1 layer/)
  expect(storedFiles(trees.projectId)).toEqual(before)
  await waitFor(() => expect(storedFiles('staging')).toEqual([]), PATIENCE)
})

it('opens a file that is shared to the app, and first warns of one over 200 MB that cannot stream', async () => {
  // Parquet finds its parts from the footer, so a gap before that only adds to the size.
  const footer =
    GEOARROW.length - 8 - GEOARROW.readUInt32LE(GEOARROW.length - 8)
  const file = offered('7f3a', GEOARROW.subarray(0, footer))
  fs.truncateSync(file, 201e6)
  fs.appendFileSync(file, GEOARROW.subarray(footer))
  const shared = [{ uri: pathToFileURL(file).href, name: 'Woods.parquet' }]
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(
      `gismap-files:${encodeURIComponent(JSON.stringify(shared))}`
    )

  await renderApp(/This file is 201 MB/)
  await press('Add layer')
  await see('Added Woods')
})
