import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'

import {
  type FeatureLayer,
  isFeatureLayer
} from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'
import { coverEdits } from '/app/domain/styling/services/followEdits'
import { changeLayer } from '/app/view/data'
import { useOpenProject } from '/app/view/Map/stage'
import { toastError } from '/ui/Toast'

const LayerKeeper = ({ layer }: { layer: FeatureLayer }): null => {
  // From the start, since a merge may have brought values while the map was closed.
  const covered = useRef(0)
  const apply = useEffectEvent((cover: (style: Style) => Style) => {
    const style = cover(layer.style)
    if (style !== layer.style) changeLayer(layer, { style })
  })
  const follow = useEffectEvent((revision: number) => {
    const since = covered.current
    covered.current = revision
    if (revision > since) coverEdits(layer, since).then(apply, toastError)
  })
  useEffect(() => follow(layer.table.revision), [layer.table.revision])
  return null
}

/** Gives a value that is first collected later its colour, and widens classes to take new extremes. */
export const StyleKeeper = (): ReactElement[] =>
  useOpenProject()
    .layers.filter(isFeatureLayer)
    .map(layer => <LayerKeeper key={layer.id} layer={layer} />)
