import { useEffect, useEffectEvent, useState } from 'react'

import { PAGE_SIZE } from '/app/domain/table/models/TableView'
import type { RowOrder } from '/app/domain/table/services/rowOrder'
import { t } from '/locales/translate'
import { toast, toastError } from '/ui/Toast'

import type { TableView } from './useTableView'

/** Turns to the page of the feature that led here. True until the order of the rows reaches it. */
export const useSoughtRow = (
  featureId: number | undefined,
  view: TableView,
  orders: RowOrder[]
): boolean => {
  const [markedId, setSought] = useState(featureId)

  const seek = useEffectEvent(() => {
    if (markedId === undefined) return
    const place = orders
      .map(order => order.placeOf(markedId))
      .find(found => found !== undefined)
    if (place === undefined && !orders.some(order => order.isComplete)) return

    setSought(undefined)
    if (place !== undefined)
      return view.update({ markedId, page: Math.floor(place / PAGE_SIZE) })
    const onPress = (): void =>
      void view.showEveryRow().then(() => setSought(markedId), toastError)
    toast(t('table.rowFilteredOut'), {
      tone: 'info',
      action: { label: t('table.showEveryRow'), onPress }
    })
  })

  useEffect(() => seek(), [orders, markedId])
  return markedId !== undefined
}
