import { useMemo } from 'react'
import { reorderItems } from 'react-native-reorderable-list'

import type { Layer } from '/app/domain/layers/models/Layer'
import { updateProject } from '/app/domain/projects/services'
import { arrangeLayers } from '/app/view/data/layerChanges'
import { useOpenProject } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import type { Option } from '/ui/Select'
import { toastError } from '/ui/Toast'

interface LayerList {
  /** As on the map: the top layer first. */
  rows: Layer[]
  move: (places: { from: number; to: number }) => void
  basemap: string
  basemaps: Option<string>[]
  chooseBasemap: (basemap: string) => void
}

export const useLayerList = (): LayerList => {
  const { project, layers } = useOpenProject()
  const rows = useMemo(() => [...layers].reverse(), [layers])
  const tileLayers = rows.filter(
    ({ table, source }) => !table && source.type !== 'file'
  )

  return {
    rows,
    move: ({ from, to }) =>
      arrangeLayers(project.id, reorderItems(rows, from, to).reverse()),
    basemap: project.basemap,
    basemaps: [
      {
        value: 'world',
        label: t('layers.worldBasemap'),
        detail: t('layers.worldBasemapDetail')
      },
      ...tileLayers.map(({ id, name }) => ({ value: id, label: name })),
      { value: 'none', label: t('common.none') }
    ],
    chooseBasemap: basemap =>
      void updateProject(project.id, { basemap }).catch(toastError)
  }
}
