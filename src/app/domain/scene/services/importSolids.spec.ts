import { listLayers } from '/app/domain/layers/services'
import { createProject, projectFolder } from '/app/domain/projects/services'
import { files } from '/libs/files'
import { squareModel } from '/tests/solids'

import { importSolids } from './importSolids'

it('leaves no layer and no file when a later model cannot be read', async () => {
  const { id: projectId } = await createProject('Site', 'world')
  const contents = { ...squareModel(), 'torn.gltf': Buffer.from('{"asset') }
  const picked = []
  for (const [name, bytes] of Object.entries(contents)) {
    picked.push({ name, path: `staging/${name}` })
    await files.write(`staging/${name}`, bytes)
  }

  await expect(
    importSolids(projectId, picked, { askForCrs: async () => null })
  ).rejects.toMatchObject({ values: { name: 'torn.gltf' } })

  expect(await listLayers(projectId)).toEqual([])
  expect(await files.list(`${projectFolder(projectId)}/files`)).toEqual([])
})
