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
  order: RowOrder | undefined
): boolean => {
  const [markedId, setSought] = useState(featureId)

  const seek = useEffectEvent(() => {
    if (markedId === undefined || !order) return
    const index = order.indexOf(markedId)
    if (index < 0 && !order.isComplete) return

    setSought(undefined)
    if (index >= 0)
      return view.update({ markedId, page: Math.floor(index / PAGE_SIZE) })
    const onPress = (): void =>
      void view.showEveryRow().then(() => setSought(markedId), toastError)
    toast(t('table.rowFilteredOut'), {
      tone: 'info',
      action: { label: t('table.showEveryRow'), onPress }
    })
  })

  useEffect(() => seek(), [order, markedId])
  return markedId !== undefined
}
