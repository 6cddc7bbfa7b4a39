import type { ImportPicture } from '/app/domain/drawing/services/importPictures'
import { pictureLayers } from '/app/domain/drawing/services/pictureLayers'
import type { Layer } from '/app/domain/layers/models/Layer'
import { styleForNewLayer } from '/app/domain/styling/services'
import type { OrderedSource } from '/app/view/Map/stage'

/** The layer's own source takes this id over, so that the map swaps the two with no gap. */
export const importSourceId = ({ overview }: ImportPicture): string =>
  `import-${overview.file.path.replace(/\W/g, '-')}`

/** In the style that the layer is about to get. */
export const importPictureSource = (
  picture: ImportPicture,
  otherLayers: Pick<Layer, 'style'>[]
): OrderedSource => {
  const { file, extent, geometryFamily, featureCount } = picture.overview
  const layer = {
    id: 'import',
    style: styleForNewLayer(geometryFamily, otherLayers),
    opacity: 1,
    extent,
    table: { geometryFamily, featureCount, fields: [] }
  }
  return {
    id: importSourceId(picture),
    order: Number.MAX_SAFE_INTEGER,
    data: { type: 'archive', path: file.path, content: 'vector' },
    layers: pictureLayers(layer, 'archive')
  }
}
