import { format } from 'date-fns/format'
import { strToU8 } from 'fflate'

import { editAuthor } from '/app/domain/changes/services/editAuthor'
import {
  type Manifest,
  MAX_PACKAGE_LAYERS,
  PACKAGE_FORMAT,
  type PackedLayer
} from '/app/domain/exchange/models/Manifest'
import {
  MANIFEST_NAME,
  PACKAGE_EXTENSION
} from '/app/domain/exchange/models/packageNames'
import { packPhotos } from '/app/domain/exchange/services/photoFolder'
import {
  isPresent,
  type LayerRecord
} from '/app/domain/layers/models/LayerRecord'
import { markSent, readLayer } from '/app/domain/layers/services'
import { readAllRecords } from '/app/domain/layers/services/layerRecords'
import { readAllItems } from '/app/domain/projects/services/projectItems'
import { readProjectRecord } from '/app/domain/projects/services/projectRecord'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { inStagingFolder } from '/app/domain/storage/services/staging'
import { inProjectTurn } from '/app/domain/storage/services/turns'
import { currentText } from '/app/domain/table/services/expression/compile'
import { type Message, UserError } from '/errors/UserError'
import { freeName } from '/geo/gpkg/freeName'
import { eachInTurn } from '/libs/async/eachInTurn'
import { partOf, type WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'
import { safeFileName } from '/libs/share/safeFileName'
import { zip } from '/libs/zip'
import { t } from '/locales/translate'

import { packLargeFiles } from './largeFiles'
import { addMilestone, type Milestone } from './milestones'
import { type PackedData, packLayerChanges, packWholeLayer } from './packLayer'
import { hasSecrets, withoutSecrets } from './withoutSecrets'

export type PackageContent =
  | { kind: 'project'; withFiles: boolean }
  /** Layers that are newer than the milestone go whole. */
  | { kind: 'changes'; since: Milestone }

export interface WrittenPackage {
  /** In staging. Delete it once it has been shared. */
  file: NamedFile
  size: number
  /** What could not be put in. */
  warnings: Message[]
  milestone: Milestone
  /** By layer id: the edits that are off the device once this package is. */
  revisions: Record<string, number>
}

interface Packing {
  projectId: string
  content: PackageContent
  folder: string
  fileNames: Set<string>
  warnings: Message[]
}

/** A layer's name may be 80 letters of four bytes each, and a file's at most 255 bytes. */
const MAX_FILE_LETTERS = 50

const packData = (
  packing: Packing,
  { id, name }: LayerRecord,
  options: WorkOptions
): Promise<PackedData> => {
  const { projectId, content, folder, fileNames } = packing
  const shortName = safeFileName([...name].slice(0, MAX_FILE_LETTERS).join(''))
  const target = {
    folder,
    fileName: freeName(shortName.normalize('NFC'), fileNames)
  }
  const sent = content.kind === 'changes' && content.since.layers[id]
  return sent
    ? packLayerChanges({ projectId, id }, sent, target, options)
    : packWholeLayer({ projectId, id, name }, target)
}

const unlessDamaged = (error: unknown): null => {
  if (error instanceof UserError && error.key === 'storage.damaged') return null
  throw error
}

/** Gives nothing for a damaged layer, which must not keep the others from being backed up. */
const packLayer = async (
  packing: Packing,
  own: LayerRecord,
  options: WorkOptions
): Promise<(PackedLayer & Partial<Omit<PackedData, 'data'>>)[]> => {
  const record = { ...own, source: withoutSecrets(own.source) }
  const warn = (key: Message['key']): void =>
    void packing.warnings.push({ key, values: { name: own.name } })
  if (!isPresent(own)) return [{ record, data: null }]
  if (hasSecrets(own.source)) warn('exchange.warnings.secret')
  if (!own.fileId) return [{ record, data: null }]

  const { table } = await readLayer(packing.projectId, own.id)
  const packed =
    table && (await packData(packing, own, options).catch(unlessDamaged))
  if (!packed) {
    warn('exchange.warnings.damagedLayer')
    return []
  }
  const filter = own.filter && {
    text: currentText(own.filter, table.fields),
    sql: ''
  }
  return [{ record: { ...record, filter }, ...packed }]
}

const fillFolder = async (
  packing: Packing,
  options: WorkOptions
): Promise<[Manifest, WrittenPackage['revisions']]> => {
  const { projectId, content, folder, warnings } = packing
  const db = await projectDatabase(projectId)
  const records = await readAllRecords(db)
  if (records.length > MAX_PACKAGE_LAYERS)
    throw new UserError('exchange.errors.tooManyLayers', {
      max: MAX_PACKAGE_LAYERS
    })
  const layers = (
    await eachInTurn(records, partOf(options, 0, 0.5), (record, part) =>
      packLayer(packing, record, part)
    )
  ).flat()

  const wanted = [...new Set(layers.flatMap(layer => layer.photos ?? []))]
  const photos = await packPhotos(
    projectId,
    wanted,
    folder,
    partOf(options, 0.5, 0.8)
  )
  if (photos.length < wanted.length) {
    warnings.push({
      key: 'exchange.warnings.missingPhotos',
      values: { count: wanted.length - photos.length }
    })
  }
  const withFiles = content.kind === 'project' && content.withFiles
  const largeFiles = withFiles
    ? await packLargeFiles(projectId, folder, partOf(options, 0.8, 1))
    : []

  const manifest: Manifest = {
    format: PACKAGE_FORMAT,
    kind: content.kind,
    createdAt: new Date().toISOString(),
    author: editAuthor().slice(0, 200),
    project: await readProjectRecord(db),
    layers: layers.map(({ record, data }) => ({ record, data })),
    items: content.kind === 'project' ? await readAllItems(db) : [],
    photos,
    files: largeFiles
  }
  await files.write(
    `${folder}/${MANIFEST_NAME}`,
    strToU8(JSON.stringify(manifest, null, 1))
  )
  return [
    manifest,
    Object.fromEntries(
      layers.flatMap(({ record, revision }) =>
        revision ? [[record.id, revision]] : []
      )
    )
  ]
}

export const milestoneOf = (
  { layers }: Manifest,
  kind: Milestone['kind']
): Milestone => ({
  kind,
  time: new Date().toISOString(),
  layers: Object.fromEntries(
    layers.flatMap(({ record, data }) =>
      data ? [[record.id, data.versions]] : []
    )
  )
})

/** Saves go on meanwhile. It needs no engine, so a backup can be made whatever else has failed. */
export const writePackage = (
  projectId: string,
  content: PackageContent,
  options: WorkOptions = {}
): Promise<WrittenPackage> =>
  inStagingFolder(async folder => {
    const packing: Packing = {
      projectId,
      content,
      folder,
      fileNames: new Set(),
      warnings: []
    }
    const [manifest, revisions] = await inProjectTurn(projectId, () =>
      fillFolder(packing, partOf(options, 0, 0.5))
    )
    const path = stagingPath() + PACKAGE_EXTENSION
    await zip.pack(folder, path, partOf(options, 0.5, 1))

    const name = t(`exchange.fileName.${content.kind}`, {
      name: manifest.project.name,
      time: format(manifest.createdAt, 'yyyy-MM-dd HH.mm')
    })
    return {
      file: { name: name + PACKAGE_EXTENSION, path },
      size: (await files.size(path)) ?? 0,
      warnings: packing.warnings,
      milestone: milestoneOf(manifest, 'sent'),
      revisions
    }
  })

/** Call it once the package has left the device. */
export const recordSent = (
  projectId: string,
  { milestone, revisions }: WrittenPackage
): Promise<void> =>
  inProjectTurn(projectId, async () => {
    const db = await projectDatabase(projectId)
    await db.transaction(async tx =>
      tx.batch([await addMilestone(tx, milestone)])
    )
    for (const { id } of (await readAllRecords(db)).filter(isPresent)) {
      const revision = revisions[id]
      if (revision) await markSent({ projectId, id }, revision)
    }
  })
