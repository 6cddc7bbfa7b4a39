import { z } from 'zod'

import { versionsSchema } from '/app/domain/changes/models/Versions'
import { layerRecordSchema } from '/app/domain/layers/models/LayerRecord'
import { PHOTO_NAME } from '/app/domain/photos/services/photoFiles'
import { projectSchema } from '/app/domain/projects/models/Project'
import { storedItemSchema } from '/app/domain/projects/services/projectItems'

export const PACKAGE_FORMAT = 1
export const MAX_MANIFEST_BYTES = 20e6
export const MAX_PACKAGE_LAYERS = 1000

/** One of the project's own large files, by its path inside the project. It cannot lead out of `files/`. */
export const FILE_PATH = /^files(\/\w[\w.@+-]*)+$/

const layerDataSchema = z.object({
  /** A whole GeoPackage, or only the part of its log after `since`. */
  kind: z.enum(['whole', 'changes']),
  /** Null where there are no changes to send. */
  file: z
    .object({
      path: z.string().regex(/^(layers|changes)\/[^./\\][^/\\]*$/),
      sha256: z.string()
    })
    .nullable(),
  since: versionsSchema,
  /** Every edit that the sender's layer had. */
  versions: versionsSchema
})

const packedLayerSchema = z
  .object({
    record: layerRecordSchema,
    /** Null for tiles and for a removed layer. */
    data: layerDataSchema.nullable()
  })
  .refine(
    ({ record, data }) => !record.fileId || record.presence % 2 === 0 || data
  )
  .refine(({ data }) => data?.kind !== 'whole' || data.file)
  .refine(({ record }) =>
    FILE_PATH.test(record.source.cachedPath ?? 'files/none')
  )

export const manifestSchema = z
  .object({
    format: z.literal(PACKAGE_FORMAT),
    kind: z.enum(['project', 'changes']),
    createdAt: z.iso.datetime(),
    author: z.string().max(200),
    project: projectSchema.omit({ id: true, layerIds: true }),
    /** Bottom first. */
    layers: z.array(packedLayerSchema).max(MAX_PACKAGE_LAYERS),
    /** Slides, tours, saved queries and tool runs. */
    items: z.array(storedItemSchema).default([]),
    photos: z.array(z.string().regex(PHOTO_NAME)),
    files: z.array(z.string().regex(FILE_PATH))
  })
  .refine(
    ({ layers }) =>
      new Set(layers.map(({ record }) => record.id)).size === layers.length
  )
  .refine(
    ({ kind, layers }) =>
      kind === 'changes' || layers.every(({ data }) => data?.kind !== 'changes')
  )

export type LayerData = z.infer<typeof layerDataSchema>
export type PackedLayer = z.infer<typeof packedLayerSchema>
export type Manifest = z.infer<typeof manifestSchema>

/** A package that has been unpacked into staging and checked. Plain JSON. */
export interface ReceivedPackage {
  folder: string
  manifest: Manifest
}

/** Where a received layer's database is. */
export const receivedPath = (
  { folder }: ReceivedPackage,
  layerId: string
): string => `${folder}/checked/${layerId}.gpkg`

export const contentFolder = ({
  folder
}: Pick<ReceivedPackage, 'folder'>): string => `${folder}/content`
