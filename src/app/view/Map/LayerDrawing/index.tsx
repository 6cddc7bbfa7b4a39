import { type ReactElement, useSyncExternalStore } from 'react'

import { shareRoom } from '/app/domain/drawing/services/crowding'
import {
  importPictures,
  onImportPictures
} from '/app/domain/drawing/services/importPictures'
import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import { useOpenProject } from '/app/view/Map/stage'

import { DrawingFault } from './DrawingFault'
import { FeatureLayerDrawing } from './FeatureLayerDrawing'
import { ImportPictureDrawing } from './ImportPictureDrawing'

/** Puts the project's feature layers on the map. Itself it shows only why one is missing. */
export const LayerDrawing = (): ReactElement => {
  const { project, layers } = useOpenProject()
  const pictures = useSyncExternalStore(
    onImportPictures,
    importPictures
  ).filter(({ projectId }) => projectId === project.id)
  const drawn = layers
    .filter(isFeatureLayer)
    .filter(({ visible, table }) => visible && table.geometryFamily !== 'none')
  const roomOf = shareRoom(drawn)

  return (
    <>
      {drawn.map(layer => (
        <FeatureLayerDrawing
          key={layer.id}
          layer={layer}
          room={roomOf(layer)}
          importPicture={pictures.find(({ layerId }) => layerId === layer.id)}
        />
      ))}
      {drawn.map(layer => (
        <DrawingFault key={layer.id} layer={layer} />
      ))}
      {pictures
        .filter(({ layerId }) => !layers.some(({ id }) => id === layerId))
        .map(picture => (
          <ImportPictureDrawing
            key={picture.overview.file.path}
            picture={picture}
          />
        ))}
    </>
  )
}
