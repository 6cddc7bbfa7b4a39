import type { Layer } from '/app/domain/layers/models/Layer'
import { addSourceLayer, listLayers } from '/app/domain/layers/services'
import { MAX_NAME_LENGTH } from '/app/domain/projects/models/Project'
import { projectFolder, readProject } from '/app/domain/projects/services'
import type { Source } from '/app/domain/sources/models/Source'
import {
  unmarkDiscard,
  writeOrDiscard
} from '/app/domain/storage/services/discards'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { styleForNewLayer } from '/app/domain/styling/services/styleForNewLayer'
import type { ReadCloud, ReadMeshes } from '/engine/jobs/types/scene'
import { boxAround, placedCorners } from '/geo/solids/footprint'
import { localBoxOf, solidLookSchema } from '/geo/solids/Solid'
import { files } from '/libs/files'

export interface SolidTarget {
  projectId: string
  name: string
  source: Omit<Source, 'format'>
}

/** What has no place on the Earth goes to the middle of the map. */
export const addSolidLayer = async (
  { projectId, name, source }: SolidTarget,
  { solid, format, extent }: ReadCloud | ReadMeshes
): Promise<Layer> => {
  const { lon, lat } = (await readProject(projectId)).camera
  const hasColor = solid.kind === 'pointcloud' && solid.hasColor
  const look = solidLookSchema.parse({
    lon,
    lat,
    coloring: hasColor ? 'color' : 'height'
  })
  const localBox = localBoxOf(solid)
  const style = styleForNewLayer('polygon', await listLayers(projectId))
  return addSourceLayer(projectId, {
    name: name.slice(0, MAX_NAME_LENGTH),
    kind: solid.kind,
    extent: localBox ? boxAround(placedCorners(localBox, look)) : extent,
    style: { ...style, solid: look },
    source: { ...source, format, solid }
  })
}

/** `store` puts the layer's file or folder at the path that it is given. A failure, or a crash meanwhile, removes it again. */
export const addStoredSolid = async (
  target: SolidTarget,
  read: ReadCloud | ReadMeshes,
  store: (path: string) => Promise<void>
): Promise<Layer> => {
  const cachedPath = `files/${target.source.id}`
  const path = `${projectFolder(target.projectId)}/${cachedPath}`
  const db = await projectDatabase(target.projectId)
  await writeOrDiscard(db, [path], async () => {
    await store(path)
    await db.transaction(tx => tx.batch([unmarkDiscard(path)]))
  })
  try {
    const source = { ...target.source, cachedPath }
    return await addSolidLayer({ ...target, source }, read)
  } catch (error) {
    await files.remove(path)
    throw error
  }
}

export const addPointCloud = (
  target: SolidTarget,
  cloud: ReadCloud
): Promise<Layer> =>
  addStoredSolid(target, cloud, path => files.move(cloud.points.path, path))
