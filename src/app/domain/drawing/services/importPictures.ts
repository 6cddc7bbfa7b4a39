import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import { PLAIN_NEEDS } from '/geo/drawing/drawnFeature'

import { storeOverview } from './overviewFiles'

/** A large layer on the map while it is still being imported. */
export interface ImportPicture {
  projectId: string
  overview: StagedOverview
  /** Set once the layer exists. The picture stays until the layer draws itself. */
  layerId: string | null
}

let pictures: ImportPicture[] = []
const listeners = new Set<() => void>()

const setPictures = (next: ImportPicture[]): void => {
  pictures = next
  for (const listener of [...listeners]) listener()
}

export const importPictures = (): ImportPicture[] => pictures

export const onImportPictures = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export const showImportPicture = (
  projectId: string,
  overview: StagedOverview
): void => setPictures([...pictures, { projectId, overview, layerId: null }])

/** Makes it the new layer's first overview. Its staged file stays for the sweep, as the map is reading it. */
export const keepImportPicture = async (
  layer: LayerRef,
  overview: StagedOverview | null | undefined
): Promise<void> => {
  if (!overview) return
  const origin = {
    recipe: { needs: PLAIN_NEEDS, filterSql: null },
    classSql: null,
    isSpare: false,
    revision: 0,
    serial: 0
  }
  // Without it the layer only waits for its own overview, so the import must not fail for this.
  await storeOverview(layer, overview, origin, 'copy').catch(() => undefined)
  setPictures(
    pictures.map(picture =>
      picture.overview.file.path === overview.file.path
        ? { ...picture, layerId: layer.id }
        : picture
    )
  )
}

const isUnclaimed = (picture: ImportPicture, projectId: string): boolean =>
  picture.projectId === projectId && picture.layerId === null

/** When an import ends, for whatever reason: takes away the pictures that became no layer. */
export const dropImportPictures = (projectId: string): void =>
  setPictures(pictures.filter(picture => !isUnclaimed(picture, projectId)))

export const retireImportPicture = (layerId: string): void => {
  const others = pictures.filter(picture => picture.layerId !== layerId)
  if (others.length < pictures.length) setPictures(others)
}

/** A new layer is announced just before its picture is kept, and should not cut another meanwhile. */
export const importPictureSettled = (layer: LayerRef): Promise<void> =>
  new Promise(resolve => {
    const check = (): void => {
      const isKept = pictures.some(({ layerId }) => layerId === layer.id)
      if (
        !isKept &&
        pictures.some(picture => isUnclaimed(picture, layer.projectId))
      )
        return
      stop()
      resolve()
    }
    const stop = onImportPictures(check)
    check()
  })
