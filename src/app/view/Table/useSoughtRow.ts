import { useEffect, useEffectEvent, useState } from 'react'

import { PAGE_SIZE } from '/app/domain/table/models/TableView'
import { t } from '/locales/translate'
import { toast, toastError } from '/ui/Toast'

import type { TableRows } from './useTableRows'
import type { TableView } from './useTableView'

/** Turns to the page of the feature that led here. True until the order of the rows reaches it. */
export const useSoughtRow = (
  featureId: number | undefined,
  view: TableView,
  { orders, whole }: TableRows
): boolean => {
  const [markedId, setSought] = useState(featureId)

  const arrive = useEffectEvent((place: number | undefined) => {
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

  useEffect(() => {
    if (markedId === undefined) return
    const atAnEnd = orders
      .map(order => order.placeOf(markedId))
      .find(found => found !== undefined)
    const isKnown =
      atAnEnd !== undefined || orders.some(order => order.isComplete)
    let isWanted = true
    const search = isKnown
      ? Promise.resolve(atAnEnd)
      : whole?.findPlace(markedId)
    search?.then(place => isWanted && arrive(place), toastError)
    return () => {
      isWanted = false
    }
  }, [orders, whole, markedId])

  return markedId !== undefined
}
