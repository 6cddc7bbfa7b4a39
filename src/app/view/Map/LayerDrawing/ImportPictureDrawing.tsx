import { useEffect, useState } from 'react'

import type { ImportPicture } from '/app/domain/drawing/services/importPictures'
import { useMap, useMapSources, useOpenProject } from '/app/view/Map/stage'

import { importPictureSource } from './importPictureSource'

export const ImportPictureDrawing = ({
  picture
}: {
  picture: ImportPicture
}): null => {
  const map = useMap()
  const { layers } = useOpenProject()
  // Made once, since the layer that it becomes would count against its colour.
  const [sources] = useState(() => [importPictureSource(picture, layers)])
  useMapSources('layers', sources)

  const { extent } = picture.overview
  useEffect(() => {
    if (extent) map.fitBounds(extent, { durationMs: 0 })
  }, [map, extent])
  return null
}
