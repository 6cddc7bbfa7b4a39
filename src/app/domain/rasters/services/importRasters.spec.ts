import fs from 'node:fs'
import path from 'node:path'

import { listLayers, removeLayer } from '/app/domain/layers/services'
import { createProject, projectFolder } from '/app/domain/projects/services'
import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { files } from '/libs/files'
import { SAMPLES } from '/tests/samples'
import { merge, open, send } from '/tests/team'

import { importRasters } from './importRasters'
import { readPixelValues } from './pixelValues'

const STORE = `${SAMPLES}/zarr/sea-surface-temperature/analysed_sst.zarr`
const itWithSamples = fs.existsSync(STORE) ? it : it.skip

itWithSamples(
  'carries a Zarr store in a package, and keeps its files until its last layer goes',
  async () => {
    const { id: projectId } = await createProject('Sea', 'world')
    const staged = []
    for (const name of fs.readdirSync(STORE, { recursive: true }) as string[]) {
      if (!fs.statSync(path.join(STORE, name)).isFile()) continue
      const file = { name: `sst.zip/${name}`, path: `staging/sst/${name}` }
      await files.write(file.path, fs.readFileSync(path.join(STORE, name)))
      staged.push(file)
    }
    const teammate = { projectId: await open(await send({ projectId })) }
    await importRasters(projectId, staged, {})

    // A merge that lacks the files names the layers, and a later one fills them.
    const bare = await send(
      { projectId },
      { kind: 'project', withFiles: false }
    )
    await merge(teammate, bare)
    const merged = async () => (await listLayers(teammate.projectId)).at(-1)!
    expect((await merged()).source.status).toBe('error')
    await merge(teammate, await send({ projectId }))
    expect(
      await readPixelValues((await merged()) as RasterLayer, [-27.8, 40.2])
    ).toMatchObject({ values: [{ value: '290.312 kelvin' }] })

    const received = await open(await send({ projectId }))
    const [top, ...others] = (
      await listLayers(received)
    ).reverse() as RasterLayer[]
    expect(others.map(({ visible }) => visible)).toEqual([false, false, false])
    for (const layer of others) await removeLayer(layer)
    expect((await readPixelValues(top!, [-27.8, 40.2]))!.values).toEqual([
      { label: 'Band 1: 2005-12-01 09:00', value: '290.312 kelvin' }
    ])
    await removeLayer(top!)
    expect(await files.list(`${projectFolder(received)}/files`)).toEqual([])
  }
)
