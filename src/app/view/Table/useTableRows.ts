import { useEffect, useState } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { PAGE_SIZE, type TableRow } from '/app/domain/table/models/TableView'
import { readRows } from '/app/domain/table/services/readRows'
import {
  readRowOrder,
  type RowOrder
} from '/app/domain/table/services/rowOrder'
import { useLayerQuery } from '/app/view/data'

import type { TableView } from './useTableView'

const FIRST_ROWS = 10 * PAGE_SIZE
/** Work that ends sooner shows no progress, which would only flicker. */
const SLOW_MS = 300

export interface TableRows {
  /** Undefined until the first page is read. */
  rows: TableRow[] | undefined
  order: RowOrder | undefined
  /** Null while it is being counted. */
  total: number | null
  page: number
  /** The rows on screen are not yet those that were asked for. */
  isStale: boolean
  isSlow: boolean
  isStopped: boolean
  error: Error | null
  stop: () => void
  retry: () => void
}

const useHasLasted = (isOn: boolean, milliseconds: number): boolean => {
  const [hasLasted, setHasLasted] = useState(false)
  useEffect(() => {
    if (!isOn) return
    const timer = setTimeout(() => setHasLasted(true), milliseconds)
    return () => {
      clearTimeout(timer)
      setHasLasted(false)
    }
  }, [isOn, milliseconds])
  return isOn && hasLasted
}

/** The first pages are found first. The order of all rows follows, and then any page is at hand. */
export const useTableRows = (
  layer: FeatureLayer,
  { whereSql, sort, page: wantedPage }: TableView
): TableRows => {
  const request = JSON.stringify([whereSql, sort])
  const [stoppedRequest, setStoppedRequest] = useState<string | null>(null)
  if (stoppedRequest && stoppedRequest !== request) setStoppedRequest(null)
  const isStopped = stoppedRequest === request

  const readOrder = (limit?: number) => async (signal: AbortSignal) => ({
    request,
    order: await readRowOrder({ layer, whereSql, signal }, sort, limit)
  })
  const first = useLayerQuery(
    isStopped ? undefined : layer,
    ['firstRows', request],
    readOrder(FIRST_ROWS)
  )
  const head = first.data?.request === request ? first.data.order : undefined
  const needsAll = !isStopped && head?.isComplete === false
  const all = useLayerQuery(
    needsAll ? layer : undefined,
    ['allRows', request],
    readOrder()
  )
  const whole =
    needsAll && all.data?.request === request ? all.data.order : undefined

  const order = whole ?? head
  const known = order?.isComplete ? order.count : null
  const total = whereSql ? known : layer.table.featureCount
  const lastPage = Math.ceil((total ?? Infinity) / PAGE_SIZE) - 1
  const page = Math.max(0, Math.min(wantedPage, lastPage))
  // After an edit the first rows are found again sooner than the whole order.
  const ids = [head, whole]
    .find(one => one && (one.isComplete || page * PAGE_SIZE < one.count))
    ?.idsAt(page * PAGE_SIZE, PAGE_SIZE)

  const shown = useLayerQuery(ids && layer, ['rows', ids], () =>
    readRows(layer, ids ?? [])
  )
  const error = first.error ?? all.error ?? shown.error
  const isStale = !ids || shown.isPlaceholderData || !shown.data
  const isWorking = !isStopped && !error && (isStale || total === null)

  return {
    rows: shown.data,
    order,
    total,
    page,
    isStale,
    isSlow: useHasLasted(isWorking, SLOW_MS),
    isStopped,
    error,
    stop: () => setStoppedRequest(request),
    retry: () => {
      setStoppedRequest(null)
      for (const query of [first, all, shown])
        if (query.error) void query.refetch()
    }
  }
}
