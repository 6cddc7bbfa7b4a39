import { useEffect, useMemo } from 'react'

import { readTileSetFile } from '/app/domain/scene/services/remoteTileSet'
import {
  layerOfSolid,
  sceneSolids
} from '/app/domain/scene/services/sceneSolids'
import { useStage } from '/app/view/Map/stage/contexts'
import { recheckSource } from '/app/view/TileLayers/useSourceHealth'
import type { MapViewProps } from '/libs/map/types'
import type { SceneViewProps } from '/libs/scene/types'
import { errorText, t } from '/locales/translate'
import { useSignal } from '/ui/signal'
import { toast } from '/ui/Toast'

import { noteFault, solidAttempts, solidFaults } from './solidFaults'
import { useShownSolids } from './useShownSolids'
import { useTerrain } from './useTerrain'

/** Seen from straight above, 3D would look just like 2D. */
const FIRST_PITCH = 55
const AFTER_FAULT_MS = 3000

export const useScene = (props: MapViewProps): SceneViewProps => {
  const { wants3d } = useStage()
  const layers = useShownSolids()
  const terrain = useTerrain(props.sources)
  const attempts = useSignal(solidAttempts)
  const { initialCamera } = props
  useEffect(() => () => solidFaults.set({}), [])

  return {
    ...props,
    initialCamera: {
      ...initialCamera,
      pitch: initialCamera.pitch || FIRST_PITCH
    },
    terrain,
    solids: useMemo(
      () => sceneSolids(layers, terrain, attempts),
      [layers, terrain, attempts]
    ),
    readRemote: async (solidId, address, signal) => {
      const layer = layerOfSolid(layers, solidId)
      if (!layer) return null
      const onFault = (): void => recheckSource(layer.sourceId, AFTER_FAULT_MS)
      return readTileSetFile(layer.source, address, { signal, onFault }).catch(
        (error: unknown) => {
          if (!signal.aborted) noteFault(layer.id, errorText(error))
          return null
        }
      )
    },
    onFault: (solidId, reason) => {
      const layer = layerOfSolid(layers, solidId)
      if (layer) noteFault(layer.id, t('scene.reason.notDrawn', { reason }))
    },
    onStop: () => {
      wants3d.set(false)
      toast(t('scene.stopped'), { tone: 'error' })
    }
  }
}
