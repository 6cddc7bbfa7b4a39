import { useMemo } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { updateLayer } from '/app/domain/layers/services'
import {
  EVERY_ROW,
  type Filter,
  type Selection,
  type Sort
} from '/app/domain/table/models/TableView'
import { currentText } from '/app/domain/table/services/expression/compile'
import { selectionSql } from '/app/domain/table/services/selection'
import { mapBounds } from '/app/view/MapFilters/mapBounds'
import { createSignal, useSignal } from '/ui/signal'

interface ViewState extends Omit<Selection, 'inBox'> {
  inView: boolean
  sort: Sort | null
  /** From 0. */
  page: number
  /** The row that was last touched, or led here from the map. */
  markedId: number | null
}

export interface TableView extends ViewState {
  /** Undefined when every row shows. */
  whereSql: string | undefined
  /** Any change but one of page or mark goes back to the first page. */
  update: (changes: Partial<ViewState>) => void
  /** A layer has one filter, which the map either shows or does not. */
  setFilter: (filter: Filter | null, onMap?: boolean) => Promise<void>
  showEveryRow: () => Promise<void>
}

const FIRST_STATE: ViewState = {
  ...EVERY_ROW,
  inView: false,
  sort: null,
  page: 0,
  markedId: null
}

// Outlives the screen, so that a trip to the map leads back to the same rows.
const states = createSignal<Record<string, ViewState>>({})

/** How the table looks at a layer, shared by its filter, statistics and calculator. */
export const useTableView = (layer: FeatureLayer): TableView => {
  const key = `${layer.projectId}/${layer.id}`
  const state = useSignal(states)[key] ?? FIRST_STATE
  const bounds = useSignal(mapBounds)

  return useMemo(() => {
    const { fields, filter: mapFilter } = layer.table
    const stored = mapFilter ?? state.filter
    const filter = stored && { ...stored, text: currentText(stored, fields) }
    const isSortable = fields.some(({ id }) => id === state.sort?.fieldId)

    const update: TableView['update'] = changes => {
      const all = states.get()
      const page = 'markedId' in changes ? {} : { page: 0 }
      const next = { ...(all[key] ?? FIRST_STATE), ...page, ...changes }
      states.set({ ...all, [key]: next })
    }
    const setFilter: TableView['setFilter'] = async (
      next,
      onMap = mapFilter !== null
    ) => {
      if (onMap || mapFilter)
        await updateLayer(layer, { filter: onMap ? next : null })
      update({ filter: next })
    }

    return {
      ...state,
      filter,
      sort: isSortable ? state.sort : null,
      whereSql: selectionSql(layer, {
        ...state,
        filter,
        inBox: state.inView ? bounds : null
      }),
      update,
      setFilter,
      showEveryRow: () => {
        update({ search: '', inView: false, editedOnly: false })
        return setFilter(null)
      }
    }
  }, [key, layer, state, bounds])
}
