import { useCallback, useLayoutEffect, useRef, useState } from 'react'

import { formFields } from '/app/domain/collecting/services/layerForm'
import { readFeature } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { showOnMap } from '/app/view/navigation'
import { toastError } from '/ui/Toast'

import type { RowHandlers } from './Grid/BodyRow'
import type { OpenCell } from './useCellEditor'
import { useSoughtRow } from './useSoughtRow'
import { type TableRows, useTableRows } from './useTableRows'
import { type TableView, useTableView } from './useTableView'

interface Table {
  view: TableView
  found: TableRows
  /** Null until the rows of that place are on screen. */
  placeKey: string | null
  rowHandlers: RowHandlers
  cell: OpenCell | null
  closeCell: () => void
}

export const useTable = (layer: FeatureLayer, featureId?: number): Table => {
  const view = useTableView(layer)
  const found = useTableRows(layer, view)
  const [cell, setCell] = useState<OpenCell | null>(null)
  const isSeeking = useSoughtRow(featureId, view, found)

  // The handlers never change, or each change of the view would draw every cell again.
  const latest = useRef({ layer, view })
  useLayoutEffect(() => {
    latest.current = { layer, view }
  })

  const onShow = useCallback((id: number) => {
    const { layer, view } = latest.current
    view.update({ markedId: id })
    showOnMap(layer.projectId, {
      name: 'feature',
      props: { layerId: layer.id, featureId: id, zoom: true }
    })
  }, [])

  const onOpenCell = useCallback((id: number, fieldId: string) => {
    const { layer, view } = latest.current
    view.update({ markedId: id })
    const formField = formFields(layer.table).find(
      ({ field }) => field.id === fieldId
    )
    readFeature(layer, id).then(feature => {
      if (feature && formField)
        setCell({ id, formField, value: feature.props[fieldId] ?? null })
    }, toastError)
  }, [])

  return {
    view,
    found,
    placeKey:
      found.isStale || isSeeking
        ? null
        : JSON.stringify([found.page, view.whereSql, view.sort]),
    rowHandlers: { onShow, onOpenCell },
    cell,
    closeCell: () => setCell(null)
  }
}
