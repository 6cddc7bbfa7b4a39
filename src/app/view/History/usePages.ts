import { useState } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayerQuery } from '/app/view/data'
import { errorText } from '/locales/translate'

const PAGE = 25

export interface Pages<Item> {
  /** Undefined until the first read ends. */
  items: Item[] | undefined
  error: string | null
  showMore: (() => void) | undefined
}

/** A list from a layer that grows a page at a time, and is read again after every edit. */
export const usePages = <Item>(
  layer: FeatureLayer,
  key: unknown[],
  read: (limit: number) => Promise<Item[]>
): Pages<Item> => {
  const [shown, setShown] = useState(PAGE)
  const { data, error } = useLayerQuery(layer, [...key, shown], () =>
    read(shown + 1)
  )
  return {
    items: data?.slice(0, shown),
    error: error && errorText(error),
    showMore:
      data && data.length > shown ? () => setShown(shown + PAGE) : undefined
  }
}
