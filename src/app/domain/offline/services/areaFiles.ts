import { strFromU8, strToU8 } from 'fflate'

import {
  type AreaPlan,
  areaPlanSchema,
  type AreaRef,
  type SavedArea
} from '/app/domain/offline/models/SavedArea'
import { projectFolder } from '/app/domain/projects/services'
import { removeTree } from '/app/domain/storage/services/discards'
import { parseJson } from '/geo/files/parseJson'
import { files } from '/libs/files'

// No file is ever rewritten: an area's state is which of them exist.
const PLAN = 'area.json'
const PAUSED = 'paused'
const GAPS = 'gaps'
const ARCHIVE = '.mbtiles'

const areasFolder = (projectId: string): string =>
  `${projectFolder(projectId)}/files/areas`
const areaFolder = ({ projectId, id }: AreaRef): string =>
  `${areasFolder(projectId)}/${id}`
const downloadFolder = ({ projectId, id }: AreaRef): string =>
  `${projectFolder(projectId)}/downloads/${id}`

export const archivePath = (area: AreaRef, sourceId: string): string =>
  `${areaFolder(area)}/${sourceId}${ARCHIVE}`
export const downloadPath = (area: AreaRef, sourceId: string): string =>
  `${downloadFolder(area)}/${sourceId}.sqlite`

export const writePlan = (area: AreaRef, plan: AreaPlan): Promise<void> =>
  files.write(`${areaFolder(area)}/${PLAN}`, strToU8(JSON.stringify(plan)))

export const markPaused = (area: AreaRef, isPaused: boolean): Promise<void> => {
  const path = `${areaFolder(area)}/${PAUSED}`
  return isPaused ? files.write(path, new Uint8Array()) : files.remove(path)
}

export const markGaps = (area: AreaRef): Promise<void> =>
  files.write(`${areaFolder(area)}/${GAPS}`, new Uint8Array())

/** Null once it is deleted, or if the app ended while its plan was being written. */
export const readArea = async ({
  projectId,
  id
}: AreaRef): Promise<SavedArea | null> => {
  const folder = areaFolder({ projectId, id })
  const names = (await files.list(folder)).map(entry => entry.name)
  if (!names.includes(PLAN)) return null
  const { data: plan } = areaPlanSchema.safeParse(
    parseJson(strFromU8(await files.read(`${folder}/${PLAN}`)))
  )
  if (!plan) return null
  return {
    ...plan,
    projectId,
    id,
    finishedSourceIds: plan.parts
      .map(part => part.sourceId)
      .filter(sourceId => names.includes(sourceId + ARCHIVE)),
    isPaused: names.includes(PAUSED),
    hasGaps: names.includes(GAPS),
    bytes: (await files.size(folder)) ?? 0
  }
}

/** The oldest first. */
export const listAreas = async (projectId: string): Promise<SavedArea[]> => {
  const entries = await files.list(areasFolder(projectId))
  const areas = await Promise.all(
    entries.map(({ name }) => readArea({ projectId, id: name }))
  )
  return areas
    .filter(area => area !== null)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
}

export const removeAreaFiles = async (area: AreaRef): Promise<void> => {
  await removeTree(downloadFolder(area))
  await files.remove(areaFolder(area))
}
