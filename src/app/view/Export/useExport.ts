import { useState } from 'react'

import { childTables } from '/app/domain/collecting/services/collectLayers'
import { listLayerPhotos } from '/app/domain/exchange/services/zipWithPhotos'
import {
  type ExportOutcome,
  shareLayer
} from '/app/domain/exporting/services/exportLayer'
import {
  type FeatureLayer,
  isFeatureLayer
} from '/app/domain/layers/models/Layer'
import { useLayerQuery, useLayers } from '/app/view/data'
import { type Task, useTask } from '/app/view/data/useTask'
import type { FilesScreens } from '/app/view/routes/files'
import type { ExportFormat } from '/engine/jobs/types/exporting'

interface Choices {
  layerId: string | undefined
  format: ExportFormat
  isFiltered: boolean
  /** Until the user says, on if there are photos, or visits: only this export holds their keys. */
  withPhotos: boolean | undefined
}

interface ExportState {
  /** Top first; undefined while they load. */
  layers: FeatureLayer[] | undefined
  layer: FeatureLayer | undefined
  format: ExportFormat
  /** Null when there is no filter to apply. */
  isFiltered: boolean | null
  withPhotos: boolean
  photoCount: number
  /** Those that go into the zip beside the layer. */
  visitTables: FeatureLayer[]
  task: Task
  outcome: ExportOutcome | null
  choose: (changes: Partial<Choices>) => void
  start: () => void
}

export const useExport = ({
  projectId,
  layerId,
  filterSql
}: FilesScreens['export']): ExportState => {
  const task = useTask()
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null)
  const [choices, setChoices] = useState<Choices>({
    layerId,
    format: 'gpkg',
    isFiltered: filterSql !== undefined,
    withPhotos: undefined
  })

  const layers = useLayers(projectId).data?.filter(isFeatureLayer).reverse()
  const layer = layers?.find(({ id }) => id === choices.layerId) ?? layers?.[0]
  const filter =
    (layer?.id === layerId ? filterSql : undefined) ?? layer?.table.filter?.sql
  const whereSql = choices.isFiltered ? filter : undefined
  const photos = useLayerQuery(layer, ['exportPhotos', whereSql], async () =>
    layer ? (await listLayerPhotos(layer, whereSql)).length : 0
  )
  const photoCount = photos.data ?? 0
  const children = layer ? childTables(layers ?? [], layer) : []
  const hasVisits = !!layer?.table.parentLayerId || children.length > 0
  // A filter picks features, and the visits of the others must not go along.
  const visitTables = whereSql
    ? []
    : children.filter(({ table }) => table.featureCount > 0)
  const withPhotos = choices.withPhotos ?? (photoCount > 0 || hasVisits)
  const { format } = choices

  const start = async (): Promise<void> => {
    if (!layer) return
    setOutcome(null)
    const shared = await task.run(async controls => {
      // Export may be pressed before the photos have been counted.
      const zips =
        choices.withPhotos ??
        (withPhotos || (await listLayerPhotos(layer, whereSql)).length > 0)
      const request = { format, whereSql, withPhotos: zips, visitTables }
      return shareLayer(layer, request, controls)
    })
    setOutcome(shared ?? null)
  }

  return {
    layers,
    layer,
    format,
    isFiltered: filter ? choices.isFiltered : null,
    withPhotos,
    photoCount,
    visitTables,
    task,
    outcome,
    choose: changes => {
      setOutcome(null)
      task.clearError()
      setChoices({ ...choices, ...changes })
    },
    start: () => void start()
  }
}
