import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { PAGE_SIZE, type TableRow } from '/app/domain/table/models/TableView'
import { readRows } from '/app/domain/table/services/readRows'
import {
  readFirstRows,
  readLastRows,
  type RowOrder
} from '/app/domain/table/services/rowOrder'
import type { WholeOrder } from '/app/domain/table/services/wholeOrder'
import { useLayerQuery } from '/app/view/data'
import { SLOW_MS } from '/ui/Progress/slow'

import { useMiddleRows } from './useMiddleRows'
import type { TableView } from './useTableView'

const STAGES = {
  firstRows: readFirstRows,
  lastRows: readLastRows
}

export interface TableRows {
  /** Undefined until the first page is read. */
  rows: TableRow[] | undefined
  /** The first and last rows, once they are known. */
  orders: RowOrder[]
  whole: WholeOrder | undefined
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

interface Stage {
  order: RowOrder | undefined
  /** More rows remain to be found, and the next stage may start. */
  leavesMore: boolean
  query: UseQueryResult
}

const useStage = (
  layer: FeatureLayer | undefined,
  name: keyof typeof STAGES,
  { whereSql, sort }: TableView
): Stage => {
  const request = JSON.stringify([whereSql, sort])
  const query = useLayerQuery(layer, [name, request], async signal => ({
    request,
    order: layer && (await STAGES[name]({ layer, whereSql, signal }, sort))
  }))
  // The result of an earlier request stays while the next one loads.
  const isCurrent = layer && query.data?.request === request
  const order = isCurrent ? query.data?.order : undefined
  return { order, leavesMore: order?.isComplete === false, query }
}

/** Finds the first pages, then the total and the last pages, then the order of all rows. */
export const useTableRows = (
  layer: FeatureLayer,
  view: TableView
): TableRows => {
  const { whereSql, sort, page: wantedPage } = view
  const request = JSON.stringify([whereSql, sort])
  const [stoppedRequest, setStoppedRequest] = useState<string | null>(null)
  if (stoppedRequest && stoppedRequest !== request) setStoppedRequest(null)
  const isStopped = stoppedRequest === request

  const [shownRequest, setShownRequest] = useState<string | null>(null)

  const first = useStage(isStopped ? undefined : layer, 'firstRows', view)
  // The later stages would compete with reading the first page.
  const goesOn =
    first.leavesMore && (shownRequest === request || wantedPage > 0)
  const last = useStage(goesOn ? layer : undefined, 'lastRows', view)

  const orders = useMemo(
    () => [first.order, last.order].filter(order => !!order),
    [first.order, last.order]
  )

  const known = first.order?.total ?? last.order?.total ?? null
  const total = whereSql ? known : layer.table.featureCount
  const lastPage = Math.ceil((total ?? Infinity) / PAGE_SIZE) - 1
  const page = Math.max(0, Math.min(wantedPage, lastPage))
  const idsIn = (order?: RowOrder): number[] | undefined =>
    order?.idsAt(page * PAGE_SIZE, PAGE_SIZE)
  const idsAtAnEnd = orders.map(idsIn).find(Boolean)
  const middle = useMiddleRows(
    last.leavesMore ? layer : undefined,
    view,
    idsAtAnEnd ? null : page
  )
  const ids = idsAtAnEnd ?? idsIn(middle.order)

  const shown = useLayerQuery(ids && layer, ['rows', ids], () =>
    readRows(layer, ids ?? [])
  )
  const queries = [first.query, last.query, ...middle.queries, shown]
  const error = queries.find(query => query.error)?.error ?? null
  const isStale = !ids || shown.isPlaceholderData || !shown.data
  if (!isStale && shownRequest !== request) setShownRequest(request)
  const isWorking = !isStopped && !error && (isStale || total === null)

  return {
    rows: shown.data,
    orders,
    whole: middle.whole,
    total,
    page,
    isStale,
    isSlow: useHasLasted(isWorking, SLOW_MS),
    isStopped,
    error,
    stop: () => setStoppedRequest(request),
    retry: () => {
      setStoppedRequest(null)
      for (const query of queries) if (query.error) void query.refetch()
    }
  }
}
