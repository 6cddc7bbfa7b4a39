import { useEffect, useEffectEvent } from 'react'
import { useWindowDimensions } from 'react-native'

import { childTables } from '/app/domain/collecting/services/collectLayers'
import type { Layer } from '/app/domain/layers/models/Layer'
import {
  duplicateLayer,
  removeLayer,
  unsentEdits
} from '/app/domain/layers/services'
import { framedExtent } from '/app/domain/layers/services/framedExtent'
import { isRasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { exportRaster } from '/app/domain/rasters/services/exportRaster'
import { closeUpFor } from '/app/domain/scene/models/SolidLayer'
import { changeLayer, type Task, useSettings, useTask } from '/app/view/data'
import { arrangeLayers } from '/app/view/data/layerChanges'
import { useMap, useOpenProject, usePanels } from '/app/view/Map/stage'
import { solidFacts } from '/app/view/SolidDetails/solidFacts'
import { crsLabel } from '/geo/crs/crsLabel'
import type { Raster } from '/geo/raster/Raster'
import type { Crs } from '/geo/types'
import { t } from '/locales/translate'
import { askText, confirm } from '/ui/Dialog/prompts'
import type { Fact } from '/ui/Facts'
import { toastError } from '/ui/Toast'

interface LayerDetails {
  task: Task
  facts: Fact[]
  zoomTo: (() => void) | null
  /** Null for all but a raster, whose only format is GeoTIFF. */
  exportTiff: (() => void) | null
  /** For those who cannot drag; null for the top layer. */
  raise: (() => void) | null
  rename: () => void
  duplicate: () => void
  remove: () => void
}

const crsFact = (crs: Crs): Fact => ({
  label: t('layers.crs'),
  value: crsLabel(crs)
})

const rasterFacts = ({
  crs,
  width,
  height,
  bandCount: count,
  dataType,
  nodata
}: Raster): Fact[] => [
  {
    label: t('rasters.size'),
    value: t('rasters.sizeValue', { width, height, count, dataType })
  },
  ...(nodata === null
    ? []
    : [{ label: t('rasters.nodata'), value: String(nodata) }]),
  crsFact(crs)
]

const factsOf = ({ source, table, extent }: Layer): Fact[] => [
  {
    label: t('layers.source'),
    value: source.uri
      ? `${source.uri} (${source.format})`
      : t('layers.madeHere')
  },
  ...(table && table.geometryFamily !== 'none' ? [crsFact(table.crs)] : []),
  ...(source.raster ? rasterFacts(source.raster) : []),
  {
    label: t('layers.extent'),
    value:
      extent && extent.map(degrees => Number(degrees.toFixed(5))).join(', ')
  }
]

const agreesToRemove = async (
  layer: Layer,
  layers: Layer[]
): Promise<boolean> => {
  const count = layer.table ? await unsentEdits(layer) : 0
  return confirm({
    title: t('layers.removeTitle', { name: layer.name }),
    message: [
      count > 0
        ? t('layers.removeUnsent', { count })
        : t('layers.removeMessage'),
      ...childTables(layers, layer).map(({ name }) =>
        t('collecting.visits.tableKept', { name })
      )
    ].join(' '),
    action: t('common.remove'),
    danger: true
  })
}

export const useLayerDetails = (layer: Layer, isNew = false): LayerDetails => {
  const task = useTask()
  const map = useMap()
  const screen = useWindowDimensions()
  const panels = usePanels()
  const { layers } = useOpenProject()
  const { units } = useSettings()
  const { extent, name } = layer
  const { solid } = layer.source
  const place = layers.indexOf(layer)
  const above = layers[place + 1]

  const rename = async (): Promise<void> => {
    const typed = await askText({
      title: t('layers.rename'),
      label: t('layers.name'),
      action: t('common.rename'),
      initial: name
    })
    if (typed !== null) changeLayer(layer, { name: typed })
  }
  const remove = async (): Promise<void> => {
    if (!(await agreesToRemove(layer, layers))) return
    await removeLayer(layer)
    panels.close()
  }

  const zoomTo =
    extent &&
    (() =>
      void framedExtent([layer], screen).then(
        box => map.fitBounds(box ?? extent, closeUpFor([layer])),
        toastError
      ))

  const greet = useEffectEvent(() => {
    zoomTo?.()
    // Coming back from Style must not zoom again.
    panels.replace('layer', { layerId: layer.id })
  })
  useEffect(() => {
    if (isNew) greet()
  }, [isNew])

  return {
    task,
    facts: [...factsOf(layer), ...(solid ? solidFacts(solid, units) : [])],
    zoomTo,
    exportTiff: isRasterLayer(layer)
      ? () => void task.run(controls => exportRaster(layer, controls))
      : null,
    raise: above
      ? () =>
          arrangeLayers(layer.projectId, [
            ...layers.slice(0, place),
            above,
            layer,
            ...layers.slice(place + 2)
          ])
      : null,
    rename: () => void rename(),
    duplicate: () =>
      void task.run(() =>
        duplicateLayer(layer, t('projects.copyOf', { name })).then(panels.close)
      ),
    remove: () => void task.run(remove)
  }
}
