import type { UseQueryResult } from '@tanstack/react-query'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { PAGE_SIZE } from '/app/domain/table/models/TableView'
import type { RowOrder } from '/app/domain/table/services/rowOrder'
import {
  readWholeOrder,
  type WholeOrder
} from '/app/domain/table/services/wholeOrder'
import { useLayerQuery } from '/app/view/data'

import type { TableView } from './useTableView'

const PAGES_PER_STRETCH = 10

interface MiddleRows {
  whole: WholeOrder | undefined
  /** The pages around the one asked for. */
  order: RowOrder | undefined
  queries: UseQueryResult[]
}

/** Orders all rows in the background, and from that finds `page`, which is null while an end holds it. */
export const useMiddleRows = (
  layer: FeatureLayer | undefined,
  { whereSql, sort }: TableView,
  page: number | null
): MiddleRows => {
  const request = JSON.stringify([whereSql, sort])
  const all = useLayerQuery(layer, ['wholeOrder', request], async signal => ({
    request,
    whole: layer && (await readWholeOrder({ layer, whereSql, signal }, sort))
  }))
  const whole =
    layer && !all.isFetching && all.data?.request === request
      ? all.data.whole
      : undefined

  const count = PAGES_PER_STRETCH * PAGE_SIZE
  const start =
    page === null ? null : count * Math.floor(page / PAGES_PER_STRETCH)
  const near = useLayerQuery(
    whole && start !== null ? layer : undefined,
    ['stretch', request, all.dataUpdatedAt, start],
    async signal => ({
      request,
      order: await whole?.readStretch(start ?? 0, count, signal)
    })
  )
  // After an edit the old stretch stays until the rows are in order again.
  const order =
    layer && near.data?.request === request ? near.data.order : undefined
  return { whole, order, queries: [all, near] }
}
