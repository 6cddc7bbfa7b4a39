import { useState } from 'react'

import { deepestDetail, partFor } from '/app/domain/offline/services/planArea'
import { saveArea } from '/app/domain/offline/services/savedAreas'
import {
  isRemoteLayer,
  type TileLayer
} from '/app/domain/sources/models/TileLayer'
import { useSettings } from '/app/view/data/useSettings'
import { type Task, useTask } from '/app/view/data/useTask'
import { useOpenProject, usePanels, useViewport } from '/app/view/Map/stage'
import { useAreaOutlines } from '/app/view/OfflineMaps/useAreaOutlines'
import { useIsOffline } from '/app/view/TileLayers/useIsOffline'
import { useSavedAreas } from '/app/view/TileLayers/useSavedAreas'
import { metresPerPoint } from '/geo/camera'
import { formatLength } from '/geo/measure'
import { WHOLE_WORLD } from '/geo/tiles/grid'
import { t } from '/locales/translate'

import { type Estimate, useEstimate } from './useEstimate'
import { useFrame } from './useFrame'

/** People work closer in than the view in which they plan. */
const EXTRA_DETAIL = 2

interface SaveAreaState {
  layers: { layer: TileLayer; isChosen: boolean; toggle: () => void }[]
  detail: number
  maxDetail: number
  setDetail: (detail: number) => void
  detailText: string
  name: string
  setName: (name: string) => void
  defaultName: string
  estimate: Estimate
  task: Task
  download: () => void
}

const unusedName = (names: string[], number = names.length + 1): string => {
  const name = t('offline.save.defaultName', { number })
  return names.includes(name) ? unusedName(names, number + 1) : name
}

export const useSaveArea = (suggestedIds: string[]): SaveAreaState => {
  const { project, layers } = useOpenProject()
  const { units } = useSettings()
  const panels = usePanels()
  const task = useTask()
  const camera = useViewport()?.camera ?? project.camera
  const { box, fillScreen } = useFrame()
  const areas = useSavedAreas(project.id)
  useAreaOutlines(areas)

  const remote = layers.filter(isRemoteLayer).reverse()
  const [chosenIds, setChosenIds] = useState(() => {
    const suggested = remote.filter(layer => suggestedIds.includes(layer.id))
    return (suggested.length > 0 ? suggested : remote).map(layer => layer.id)
  })
  const chosen = remote.filter(layer => chosenIds.includes(layer.id))
  const [wantedDetail, setDetail] = useState(
    Math.ceil(camera.zoom) + EXTRA_DETAIL
  )
  const maxDetail = Math.max(
    1,
    ...(chosen.length > 0 ? chosen : remote).map(deepestDetail)
  )
  const detail = Math.min(wantedDetail, maxDetail)
  const [name, setName] = useState('')
  const defaultName = unusedName(areas.map(area => area.name))

  const download = async (): Promise<void> => {
    if (!box) return
    await saveArea(project.id, {
      name: name.trim() || defaultName,
      box,
      parts: chosen.map(layer => partFor(layer, detail))
    })
    fillScreen()
    panels.close()
  }

  return {
    layers: remote.map(layer => {
      const isChosen = chosen.includes(layer)
      const others = chosenIds.filter(id => id !== layer.id)
      return {
        layer,
        isChosen,
        toggle: () => setChosenIds(isChosen ? others : [...others, layer.id])
      }
    }),
    detail,
    maxDetail,
    setDetail,
    detailText: t('offline.save.detailHint', {
      length: formatLength(
        Number(
          metresPerPoint({ lat: camera.lat, zoom: detail }).toPrecision(1)
        ),
        units
      )
    }),
    name,
    setName,
    defaultName,
    estimate: useEstimate(chosen, detail, box ?? WHOLE_WORLD, useIsOffline()),
    task,
    download: () => void task.run(download)
  }
}
